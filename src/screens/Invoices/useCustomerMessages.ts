import { useDeviceServices } from '../../device';
import { useSubmit, useWorkshop } from '../../hooks';
import { composeCustomerMessage, type CustomerMessage } from './customerMessages';

export interface CustomerMessages {
  /** Opens the share sheet with a ready-written text. Resolves to whether it opened. */
  shareCustomerMessage(message: CustomerMessage): Promise<boolean>;
}

export function useCustomerMessages(): CustomerMessages {
  const { sharing } = useDeviceServices();
  const workshop = useWorkshop();
  const { submit } = useSubmit((message: CustomerMessage) =>
    sharing.shareText(composeCustomerMessage(message, workshop)),
  );
  return { shareCustomerMessage: submit };
}
