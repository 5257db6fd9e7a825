import type { ScreenRegistry } from '../../navigation/types';

export type InspectionParamList = {
  Inspections: undefined;
  Inspection: { workOrderId: string };
  ChecklistSettings: undefined;
};

export const inspectionScreens: ScreenRegistry<InspectionParamList> = {};
