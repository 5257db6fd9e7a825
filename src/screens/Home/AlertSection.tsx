import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { useFormatters } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { AlertContext, HomeAlert } from './alerts';
import { HomeSection } from './HomeSection';

interface AlertSectionProps {
  title: string;
  buildAlerts(context: AlertContext): HomeAlert[];
  isHiddenWhenEmpty?: boolean;
}

export function AlertSection({
  title,
  buildAlerts,
  isHiddenWhenEmpty,
}: AlertSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const formatters = useFormatters();
  const alerts = buildAlerts({ ...formatters, navigate }).filter(alert => alert.count > 0);
  if (alerts.length === 0 && isHiddenWhenEmpty) return null;
  return (
    <HomeSection
      title={title}
      variant="rows"
      empty={{
        icon: 'checkmark-done',
        tone: 'green',
        title: t('home.alerts.emptyTitle'),
        subtitle: t('home.alerts.emptyMessage'),
      }}
    >
      {alerts.map(alert => (
        <ListRow key={alert.title} {...alert} />
      ))}
    </HomeSection>
  );
}
