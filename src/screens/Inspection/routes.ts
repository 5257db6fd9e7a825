import type { ScreenRegistry } from '../../navigation/types';
import { ChecklistOrderScreen } from './ChecklistOrderScreen';
import { ChecklistSettingsScreen } from './ChecklistSettingsScreen';
import { InspectionScreen } from './InspectionScreen';
import { InspectionsScreen } from './InspectionsScreen';

export type InspectionParamList = {
  Inspections: undefined;
  Inspection: { workOrderId: string };
  ChecklistSettings: undefined;
  ChecklistOrder: undefined;
};

export const inspectionScreens: ScreenRegistry<InspectionParamList> = {
  Inspections: { component: InspectionsScreen, access: ['technician'] },
  Inspection: { component: InspectionScreen, access: ['reception', 'technician'] },
  ChecklistSettings: { component: ChecklistSettingsScreen, access: ['owner'] },
  ChecklistOrder: { component: ChecklistOrderScreen, access: ['owner'] },
};
