import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AppText,
  Avatar,
  Button,
  Card,
  ListRow,
  RowGroup,
  RowsSkeleton,
  Screen,
  Section,
  SkeletonGroup,
  Stack,
  StatusChip,
  useDisclosure,
} from '../../components';
import { FormSheet, QueryView } from '../../components/data';
import { FormTextField, textSchema } from '../../forms';
import { useAccount } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { useGetSignInMethodsQuery, useUpdateProfileMutation } from '../../services/api/generated';
import { useOfferedProviders } from '../Auth/providerCredentials';
import { PasswordRow } from './PasswordRow';
import { ProviderRow } from './ProviderRow';
import { VerifyEmailNotice } from './VerifyEmailNotice';

const nameSchema = z.object({ display_name: textSchema() });

function IdentityCard(): ReactElement {
  const { t } = useTranslation();
  const { display_name, email, email_verified } = useAccount();
  const nameSheet = useDisclosure();
  const [updateProfile] = useUpdateProfileMutation();
  return (
    <Card>
      <Stack align="center" gap="xs">
        <Avatar name={display_name} size={72} />
        <AppText variant="title" isCentered>
          {display_name}
        </AppText>
        <AppText tone="secondary" isCentered>
          {email}
        </AppText>
        {email_verified && (
          <Stack>
            <StatusChip icon="checkmark" tone="green" label={t('settings.profile.verified')} />
          </Stack>
        )}
      </Stack>
      <Button
        variant="outline"
        isCompact
        icon="create-outline"
        label={t('settings.profile.editName')}
        onPress={nameSheet.open}
      />
      <FormSheet
        {...nameSheet.sheetProps}
        title={t('settings.profile.editName')}
        schema={nameSchema}
        defaultValues={{ display_name }}
        submitLabel={t('common.actions.save')}
        successMessage={t('common.states.saved')}
        onSubmit={(_values, profileUpdate) => updateProfile({ profileUpdate }).unwrap()}
      >
        {(form, submit) => (
          <FormTextField
            form={form}
            name="display_name"
            kind="name"
            label={t('auth.yourName')}
            onSubmit={submit}
          />
        )}
      </FormSheet>
    </Card>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isEmailVerified = useAccount().email_verified;
  const methods = useGetSignInMethodsQuery();
  const offeredProviders = useOfferedProviders();
  const skeleton = (
    <SkeletonGroup>
      <RowsSkeleton count={3} />
    </SkeletonGroup>
  );

  return (
    <Screen title={t('settings.profile.title')} onRefresh={methods.refetch}>
      <IdentityCard />
      {!isEmailVerified && <VerifyEmailNotice />}
      <Section title={t('settings.profile.signInMethods')}>
        <QueryView query={methods} skeleton={skeleton} isCompact>
          {({ has_password, providers }) => (
            <RowGroup>
              <PasswordRow hasPassword={has_password} />
              {offeredProviders.map(configuration => (
                <ProviderRow
                  key={configuration.provider}
                  configuration={configuration}
                  isConnected={providers.includes(configuration.provider)}
                />
              ))}
            </RowGroup>
          )}
        </QueryView>
      </Section>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          tone="red"
          titleTone="red"
          title={t('settings.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
