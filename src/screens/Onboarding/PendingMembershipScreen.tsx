import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row } from '../../components';
import { useAppNavigation } from '../../navigation';
import { useGetMeQuery } from '../../services/api/generated';
import { OnboardingLayout } from './OnboardingLayout';
import { PendingRequests } from './PendingRequests';

/** The live connection reports the approval; polling covers a network that blocks WebSockets. */
const POLLING_INTERVAL_MS = 20_000;

export function PendingMembershipScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useGetMeQuery(undefined, { pollingInterval: POLLING_INTERVAL_MS });

  return (
    <OnboardingLayout
      title={t('onboarding.pending.title')}
      subtitle={t('onboarding.pending.subtitle')}
    >
      <PendingRequests />
      <Notice message={t('onboarding.pending.explanation')} />
      <Row>
        <Button
          flex
          variant="tinted"
          isCompact
          label={t('onboarding.join.title')}
          onPress={() => navigation.navigate('JoinWorkshop')}
        />
        <Button
          flex
          variant="tinted"
          isCompact
          label={t('onboarding.create.title')}
          onPress={() => navigation.navigate('CreateWorkshop')}
        />
      </Row>
    </OnboardingLayout>
  );
}
