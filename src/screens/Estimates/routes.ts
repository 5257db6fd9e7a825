import type { ScreenRegistry } from '../../navigation/types';
import { ApprovalScreen } from './approval/ApprovalScreen';
import { EstimateEditorScreen } from './EstimateEditorScreen';
import { LineCorrectionScreen } from './LineCorrectionScreen';
import { QuickJobScreen } from './QuickJobScreen';
import { RecordResponseScreen } from './RecordResponseScreen';
import { ServicePackageFormScreen } from './ServicePackageFormScreen';
import { ServicePackagesScreen } from './ServicePackagesScreen';

export type EstimatesParamList = {
  /** Starts with the lines of `estimateId`, or else with those of the order's open estimate. */
  EstimateEditor: { workOrderId: string; estimateId?: string };
  RecordResponse: { workOrderId: string };
  LineCorrection: { workOrderId: string };
  QuickJob: { workOrderId: string };
  ServicePackages: undefined;
  ServicePackageForm: { packageId: string } | undefined;
  Approval: { token: string };
};

export const estimatesScreens: ScreenRegistry<EstimatesParamList> = {
  EstimateEditor: { component: EstimateEditorScreen, access: ['reception'] },
  RecordResponse: { component: RecordResponseScreen, access: ['reception'] },
  LineCorrection: { component: LineCorrectionScreen, access: ['reception'] },
  QuickJob: { component: QuickJobScreen, access: ['reception'] },
  ServicePackages: { component: ServicePackagesScreen, access: ['owner'] },
  ServicePackageForm: { component: ServicePackageFormScreen, access: ['owner'] },
  Approval: { component: ApprovalScreen, access: 'signedIn' },
};
