import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Icon, IconBadge, Row, Stack, type IconName } from '../../components';
import type { Tone } from '../../constants';
import { useAppNavigation } from '../../navigation';
import { OnboardingLayout } from './OnboardingLayout';

interface ChoiceCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  onPress(): void;
}

function ChoiceCard({ icon, tone, title, description, onPress }: ChoiceCardProps): ReactElement {
  return (
    <Card accessibilityLabel={`${title}, ${description}`} onPress={onPress}>
      <Row gap="md">
        <IconBadge icon={icon} tone={tone} size={56} />
        <Stack flex gap="xs">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" tone="secondary">
            {description}
          </AppText>
        </Stack>
        <Icon name="chevron-forward" tone="secondary" />
      </Row>
    </Card>
  );
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <OnboardingLayout
      title={t('onboarding.welcome.title')}
      subtitle={t('onboarding.welcome.subtitle')}
    >
      <ChoiceCard
        icon="business-outline"
        tone="accent"
        title={t('onboarding.create.title')}
        description={t('onboarding.welcome.createDescription')}
        onPress={() => navigation.navigate('CreateWorkshop')}
      />
      <ChoiceCard
        icon="key-outline"
        tone="blue"
        title={t('onboarding.join.title')}
        description={t('onboarding.welcome.joinDescription')}
        onPress={() => navigation.navigate('JoinWorkshop')}
      />
    </OnboardingLayout>
  );
}
