import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Divider, Row, Stack } from '../../components';
import { useDeviceServices } from '../../device';
import { useSubmit } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { toApiError } from '../../services/api/errors';
import type { ConfiguredProvider } from '../../services/api/generated';
import { requestCredential, useOfferedProviders } from './providerCredentials';
import { useProviderSignIn } from './useProviderSignIn';

function ProviderButton({ configuration }: { configuration: ConfiguredProvider }): ReactElement {
  const { t } = useTranslation();
  const device = useDeviceServices();
  const navigation = useAppNavigation();
  const signInWithProvider = useProviderSignIn();

  const { submit, isSubmitting } = useSubmit(async () => {
    const credential = await requestCredential(device, configuration);
    if (!credential) return;
    try {
      await signInWithProvider(credential);
    } catch (cause) {
      const { code, params } = toApiError(cause);
      if (code !== 'email_confirmation_required') throw cause;
      // Apple's authorization code works once, and the server has redeemed it.
      const retriedCredential = { ...credential, authorization_code: undefined };
      navigation.navigate('ConfirmEmail', { credential: retriedCredential, email: params.email });
    }
  });

  return (
    <Button
      variant="outline"
      icon={`logo-${configuration.provider}`}
      label={t(`auth.continueWith.${configuration.provider}`)}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
}

/** A button for each provider that the server has configured. */
export function ProviderButtons(): ReactElement | null {
  const { t } = useTranslation();
  const providers = useOfferedProviders();
  if (providers.length === 0) return null;
  return (
    <>
      <Row gap="md">
        <Stack flex>
          <Divider />
        </Stack>
        <AppText variant="caption" tone="secondary">
          {t('auth.or')}
        </AppText>
        <Stack flex>
          <Divider />
        </Stack>
      </Row>
      {providers.map(configuration => (
        <ProviderButton key={configuration.provider} configuration={configuration} />
      ))}
    </>
  );
}
