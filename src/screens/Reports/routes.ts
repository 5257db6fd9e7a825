import type { ScreenRegistry } from '../../navigation/types';
import type { Period } from '../../services/api/generated';
import { PartsUsageScreen } from './PartsUsageScreen';
import { ReportDocumentsScreen } from './ReportDocumentsScreen';
import { ReportsScreen } from './ReportsScreen';

export type ReportsParamList = {
  Reports: undefined;
  ReportDocuments: Period & { metric: 'revenue' | 'tax_collected' };
  PartsUsage: Period;
};

export const reportsScreens: ScreenRegistry<ReportsParamList> = {
  Reports: { component: ReportsScreen, access: ['accountant'] },
  ReportDocuments: { component: ReportDocumentsScreen, access: ['accountant'] },
  PartsUsage: { component: PartsUsageScreen, access: ['accountant'] },
};
