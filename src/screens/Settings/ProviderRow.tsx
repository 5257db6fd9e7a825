import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, StatusChip } from '../../components';
import { useDeviceServices } from '../../device';
import { useAccount, useSubmit } from '../../hooks';
import { useAddIdentityMutation, type ConfiguredProvider } from '../../services/api/generated';
import { requestCredential } from '../Auth/providerCredentials';

interface ProviderRowProps {
  configuration: ConfiguredProvider;
  isConnected: boolean;
}

export function ProviderRow({ configuration, isConnected }: ProviderRowProps): ReactElement {
  const { t } = useTranslation();
  const device = useDeviceServices();
  const isEmailVerified = useAccount().email_verified;
  const [addIdentity] = useAddIdentityMutation();
  const name = t(`auth.providers.${configuration.provider}`);
  const appearance = { icon: `logo-${configuration.provider}`, title: name } as const;

  const { submit, isSubmitting } = useSubmit(async () => {
    const newIdentity = await requestCredential(device, configuration);
    if (newIdentity) await addIdentity({ newIdentity }).unwrap();
  });

  if (isConnected) {
    const chip = (
      <StatusChip icon="checkmark" tone="green" label={t('settings.profile.connected')} />
    );
    return <ListRow {...appearance} trailing={chip} />;
  }
  return (
    <ListRow
      {...appearance}
      subtitle={isEmailVerified ? null : t('errors.email_not_verified')}
      action={
        <Button
          variant="tinted"
          isCompact
          label={t('settings.profile.connect')}
          accessibilityLabel={t('settings.profile.connectProvider', { name })}
          isDisabled={!isEmailVerified}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    />
  );
}
