import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radii } from '../../constants';

const SIZE = 124;
/** In the code's own units. The white margin lets a scanner find the code in dark mode. */
const QUIET_ZONE = 8;

export function TaxQrCode({ payload }: { payload: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" accessibilityLabel={t('invoices.bill.qrCode')} style={styles.frame}>
      <QRCode value={payload} size={SIZE} quietZone={QUIET_ZONE} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.chip / 2, overflow: 'hidden' } });
