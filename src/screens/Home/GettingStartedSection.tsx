import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ListRow,
  ProgressSegments,
  RowGroup,
  Section,
  StatusChip,
  Summary,
  type IconName,
} from '../../components';
import { useWorkshop } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { GettingStarted } from '../../services/api/generated';

interface GettingStartedSectionProps {
  progress: GettingStarted;
  isTaxProfileIncomplete: boolean;
}

interface Step {
  name: 'taxProfile' | 'team' | 'parts' | 'customers' | 'checkIn';
  icon: IconName;
  screen: 'TaxSettings' | 'Team' | 'Parts' | 'Customers' | 'CheckIn';
  isDone: boolean;
}

export function GettingStartedSection({
  progress,
  isTaxProfileIncomplete,
}: GettingStartedSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSaudi = useWorkshop().country === 'SA';
  const allSteps: Step[] = [
    { name: 'checkIn', icon: 'car-sport-outline', screen: 'CheckIn', isDone: false },
    {
      name: 'taxProfile',
      icon: 'shield-checkmark-outline',
      screen: 'TaxSettings',
      isDone: !isTaxProfileIncomplete,
    },
    { name: 'team', icon: 'person-add-outline', screen: 'Team', isDone: progress.has_team },
    {
      name: 'customers',
      icon: 'people-outline',
      screen: 'Customers',
      isDone: progress.has_customers,
    },
    { name: 'parts', icon: 'cube-outline', screen: 'Parts', isDone: progress.has_parts },
  ];
  const steps = allSteps.filter(step => isSaudi || step.name !== 'taxProfile');
  const stepCounts = { current: steps.filter(step => step.isDone).length, total: steps.length };

  return (
    <Section
      title={t('home.gettingStarted.title')}
      detail={t('common.labels.progress', stepCounts)}
    >
      <Card>
        <Summary
          title={t('home.gettingStarted.introduction')}
          subtitle={t('home.gettingStarted.hint')}
        />
        <ProgressSegments {...stepCounts} />
      </Card>
      <RowGroup>
        {steps.map(({ name, icon, screen, isDone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={isDone ? 'green' : 'accent'}
            title={t(`home.gettingStarted.${name}`)}
            subtitle={isDone ? null : t(`home.gettingStarted.${name}Hint`)}
            trailing={
              isDone && (
                <StatusChip tone="green" icon="checkmark" label={t('common.actions.done')} />
              )
            }
            hasChevron={!isDone}
            accessibilityLabel={
              isDone
                ? `${t(`home.gettingStarted.${name}`)}, ${t('common.actions.done')}`
                : undefined
            }
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
