import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, KeyValueRow, Screen } from '../../components';
import { useAppNavigation } from '../../navigation';
import type { Workshop } from '../../services/api/generated';
import { formatPercent } from '../../utils';
import { Intro } from '../Auth/Intro';
import { getTimeZoneName } from '../Settings/regions';
import { WorkshopCodeCard } from '../Team/WorkshopCodeCard';

interface WorkshopCreatedProps {
  workshop: Workshop;
  /** True until the session has switched to the new workshop. */
  isEntering: boolean;
}

export function WorkshopCreated({ workshop, isEntering }: WorkshopCreatedProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen
      title={workshop.name}
      onBack={() => navigation.popToTop()}
      footer={
        <Button
          label={t('onboarding.created.open')}
          isLoading={isEntering}
          onPress={() => navigation.popToTop()}
        />
      }
    >
      <Intro
        icon="checkmark-circle-outline"
        tone="green"
        title={t('onboarding.created.title')}
        message={t('onboarding.created.message')}
      />
      <WorkshopCodeCard workshop={workshop} />
      <Card>
        <KeyValueRow label={t('settings.tax.currency')} value={workshop.currency} />
        <KeyValueRow label={t('settings.tax.taxName')} value={workshop.tax_name} />
        <KeyValueRow label={t('settings.tax.taxRate')} value={formatPercent(workshop.tax_rate)} />
        <KeyValueRow
          label={t('settings.tax.timeZone')}
          value={getTimeZoneName(workshop.time_zone)}
        />
      </Card>
    </Screen>
  );
}
