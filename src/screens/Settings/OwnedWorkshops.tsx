import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, RowGroup, SwitchRow } from '../../components';
import { useSessionActions } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { OwnedWorkshop } from '../../services/api/generated';

interface OwnedWorkshopsProps {
  workshops: OwnedWorkshop[];
  closesWorkshops: boolean;
  onChangeClosesWorkshops(value: boolean): void;
}

/** The last owner's two ways out: hand each workshop over, or close it with the account. */
export function OwnedWorkshops({
  workshops,
  closesWorkshops,
  onChangeClosesWorkshops,
}: OwnedWorkshopsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { chooseMode } = useSessionActions();

  function openTeam(workshopId: string): void {
    chooseMode({ mode: 'owner', workshopId });
    // The navigator registers Team in the render that follows the switch.
    requestAnimationFrame(() => navigation.navigate('Team'));
  }

  return (
    <>
      <Notice tone="amber" message={t('settings.deletion.lastOwner')} />
      <RowGroup>
        {workshops.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="people-outline"
            tone="blue"
            title={name}
            subtitle={t('settings.deletion.chooseOwner')}
            onPress={() => openTeam(id)}
          />
        ))}
        <SwitchRow
          icon="lock-closed-outline"
          tone="red"
          title={t('settings.deletion.closeWorkshops')}
          subtitle={t('settings.deletion.closeWorkshopsHint')}
          value={closesWorkshops}
          onChange={onChangeClosesWorkshops}
        />
      </RowGroup>
    </>
  );
}
