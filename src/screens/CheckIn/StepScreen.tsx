import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from '../../components';
import { joinDetails } from '../../utils';

const STEP_NAMES = ['vehicle', 'details', 'condition'] as const;

interface StepScreenProps extends Omit<ScreenProps, 'title'> {
  name: (typeof STEP_NAMES)[number];
}

export function StepScreen({ name, ...screenProps }: StepScreenProps): ReactElement {
  const { t } = useTranslation();
  const progress = { current: STEP_NAMES.indexOf(name) + 1, total: STEP_NAMES.length };
  return (
    <Screen
      {...screenProps}
      title={t('checkIn.title')}
      subtitle={joinDetails(t('common.labels.step', progress), t(`checkIn.steps.${name}`))}
      progress={progress}
    />
  );
}
