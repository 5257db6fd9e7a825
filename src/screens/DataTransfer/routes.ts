import type { ScreenRegistry } from '../../navigation/types';
import { ExportScreen } from './ExportScreen';
import { ImportScreen } from './ImportScreen';
import type { ImportKind } from './useImport';

export type DataTransferParamList = {
  Import: { kind?: ImportKind } | undefined;
  Export: undefined;
};

export const dataTransferScreens: ScreenRegistry<DataTransferParamList> = {
  Import: { component: ImportScreen, access: ['reception', 'storekeeper'] },
  Export: { component: ExportScreen, access: ['reception', 'storekeeper', 'accountant'] },
};
