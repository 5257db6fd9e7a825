import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Row } from '../../components';
import { useDeviceServices } from '../../device';

/** Calls or texts a customer. */
export function PhoneButtons({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const { links } = useDeviceServices();
  return (
    <Row gap="xs">
      <IconButton
        variant="muted"
        icon="call-outline"
        label={t('common.actions.call')}
        onPress={() => links.dialPhoneNumber(phone)}
      />
      <IconButton
        variant="muted"
        icon="chatbubble-outline"
        label={t('common.actions.message')}
        onPress={() => links.openUrl(`sms:${phone.replace(/[^\d+]/g, '')}`)}
      />
    </Row>
  );
}
