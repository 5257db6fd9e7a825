import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen, Section, useDisclosure } from '../../components';
import { useAccount, useMembership, useSessionActions } from '../../hooks';
import { RoleSwitcherSheet, useAppNavigation, useCanSwitchRole } from '../../navigation';
import { useOpenPrivacyPolicy } from '../Auth/useOpenPrivacyPolicy';
import { PendingRequests } from '../Onboarding/PendingRequests';
import { LanguageRow } from './LanguageRow';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';
import { VerifyEmailNotice } from './VerifyEmailNotice';
import { WorkshopLinks } from './WorkshopLinks';

/** The last tab of every role, and the customer's Account tab. */
export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const membership = useMembership();
  const isEmailVerified = useAccount().email_verified;
  const { reloadAccount } = useSessionActions();
  const canSwitchRole = useCanSwitchRole();
  const switcher = useDisclosure();
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  return (
    <Screen
      title={t(membership ? 'shell.tabs.more' : 'shell.tabs.account')}
      subtitle={membership?.workshop_name}
      actions={
        canSwitchRole
          ? [
              {
                icon: 'swap-horizontal-outline',
                label: t('shell.switcher.title'),
                onPress: switcher.open,
              },
            ]
          : []
      }
      onRefresh={reloadAccount}
    >
      <ProfileCard />
      {!isEmailVerified && <VerifyEmailNotice />}
      <PendingRequests />
      <WorkshopLinks />
      <Section title={t('settings.more.app')}>
        <RowGroup>
          <LanguageRow />
          {membership && (
            <ListRow
              icon="cloud-upload-outline"
              tone="teal"
              title={t('settings.more.uploads')}
              onPress={() => navigation.navigate('Uploads')}
            />
          )}
          <ListRow
            icon="shield-checkmark-outline"
            tone="green"
            title={t('auth.privacyPolicy')}
            onPress={openPrivacyPolicy}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.more.anotherWorkshop')}>
        <RowGroup>
          <ListRow
            icon="key-outline"
            tone="blue"
            title={t('onboarding.join.title')}
            onPress={() => navigation.navigate('JoinWorkshop')}
          />
          <ListRow
            icon="add-outline"
            tone="accent"
            title={t('onboarding.create.title')}
            onPress={() => navigation.navigate('CreateWorkshop')}
          />
        </RowGroup>
      </Section>
      <SignOutButton />
      <RoleSwitcherSheet {...switcher.sheetProps} />
    </Screen>
  );
}
