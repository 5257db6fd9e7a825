import type { Action, IconName } from '../../components';
import { i18n } from '../../i18n';
import type { Step } from './nextSteps';

const STEP_ICONS: Record<Step, IconName> = {
  inspect: 'search-outline',
  continueInspection: 'search-outline',
  writeEstimate: 'document-text-outline',
  continueEstimate: 'document-text-outline',
  newEstimate: 'document-text-outline',
  addExtraWork: 'add',
  quickJob: 'flash-outline',
  recordAnswer: 'create-outline',
  assign: 'person-outline',
  addTask: 'add',
  issueParts: 'cube-outline',
  startTask: 'play',
  completeTask: 'checkmark',
  invoice: 'receipt-outline',
  takePayment: 'card-outline',
  tellCustomer: 'chatbubble-outline',
  handOver: 'key-outline',
  cancel: 'close-circle-outline',
};

export function buildStepAction(step: Step, onPress: () => void): Action {
  return { icon: STEP_ICONS[step], label: i18n.t(`workOrders.steps.${step}`), onPress };
}
