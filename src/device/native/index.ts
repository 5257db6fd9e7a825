import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { DeviceServices } from '../types';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { documents } from './documents';
import { files } from './files';
import { haptics } from './haptics';
import { identity } from './identity';
import { IosDateTimePicker } from './IosDateTimePicker';
import { links } from './links';
import { locale } from './locale';
import { NativeSignaturePad } from './NativeSignaturePad';
import { createNetworkService } from './network';
import { photos } from './photos';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createNativeDeviceServices(apiBaseUrl: string): DeviceServices {
  return {
    photos,
    files,
    documents,
    sharing,
    links,
    storage: AsyncStorage,
    secureStorage,
    network: createNetworkService(apiBaseUrl),
    haptics,
    crypto: {
      generateUuid: randomUUID,
      hashSha256: text => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    },
    identity,
    locale,
    lifecycle: { restartApp: () => reloadAppAsync('restart requested') },
    SignaturePad: NativeSignaturePad,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
