import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ROLE_APPEARANCES, RowGroup, Section, Sheet } from '../components';
import { useAccount, useMembership, useMode, useSessionActions } from '../hooks';
import { useAppSelector } from '../redux/hooks';
import { selectActiveMemberships, type ModeChoice } from '../redux/sessionSlice';
import { expandRoles } from '../services/session/roles';

/** True if the account has more than one role, in any workshop or as a customer. */
export function useCanSwitchRole(): boolean {
  const memberships = useAppSelector(selectActiveMemberships);
  const roleCount = memberships.flatMap(({ roles }) => expandRoles(roles)).length;
  return roleCount + Number(useAccount().is_customer) > 1;
}

interface RoleSwitcherSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function RoleSwitcherSheet({ isVisible, onClose }: RoleSwitcherSheetProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const memberships = useAppSelector(selectActiveMemberships);
  const currentMode = useMode();
  const currentWorkshopId = useMembership()?.workshop_id;
  const { chooseMode } = useSessionActions();
  const pendingChoice = useRef<ModeChoice | null>(null);

  // The switch unmounts the tabs that hold this sheet, so it waits until the sheet has closed.
  function applyPendingChoice(): void {
    if (pendingChoice.current) chooseMode(pendingChoice.current);
    pendingChoice.current = null;
  }

  function renderChoice(choice: ModeChoice): ReactElement {
    const isCurrent =
      choice.mode === currentMode &&
      (choice.mode === 'customer' || choice.workshopId === currentWorkshopId);
    return (
      <ListRow
        key={choice.mode}
        {...ROLE_APPEARANCES[choice.mode]}
        title={t(`common.roles.${choice.mode}`)}
        isSelected={isCurrent}
        hasChevron={false}
        onPress={() => {
          pendingChoice.current = choice;
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet
      title={t('shell.switcher.title')}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={applyPendingChoice}
    >
      {memberships.map(({ workshop_id: workshopId, workshop_name, roles }) => (
        <Section key={workshopId} title={workshop_name}>
          <RowGroup>{expandRoles(roles).map(mode => renderChoice({ mode, workshopId }))}</RowGroup>
        </Section>
      ))}
      {account.is_customer && (
        <Section title={t('shell.switcher.personal')}>
          <RowGroup>{renderChoice({ mode: 'customer' })}</RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
