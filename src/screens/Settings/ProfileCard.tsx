import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, RowGroup } from '../../components';
import { useAccount } from '../../hooks';
import { useAppNavigation } from '../../navigation';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { display_name: name, email } = useAccount();
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={name} size={44} />}
        title={name}
        subtitle={email}
        accessibilityLabel={`${t('settings.profile.title')}, ${name}`}
        onPress={() => navigation.navigate('Profile')}
      />
    </RowGroup>
  );
}
