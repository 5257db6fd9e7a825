import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { buildAccountantAlerts } from './alerts';
import { AlertSection } from './AlertSection';
import { CollectionsScreen } from './CollectionsScreen';

export function AccountantHomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CollectionsScreen title={t('home.accountant.title')}>
      {home => (
        <AlertSection
          title={t('home.accountant.followUp')}
          buildAlerts={context => buildAccountantAlerts(home, context)}
        />
      )}
    </CollectionsScreen>
  );
}
