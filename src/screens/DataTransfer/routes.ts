import type { ScreenRegistry } from '../../navigation/types';

export type DataTransferParamList = {
  Import: { kind?: 'customers' | 'parts' } | undefined;
  Export: undefined;
};

export const dataTransferScreens: ScreenRegistry<DataTransferParamList> = {};
