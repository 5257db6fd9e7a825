import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeHeader, useDisclosure, type HeaderAction, type HomeHeaderProps } from '../components';
import { getDisplayedData, type QueryState } from '../components/data';
import { useAccount, useMembership, useMode } from '../hooks';
import { useLatestNotification } from '../screens/Inbox/useLatestNotification';
import { joinDetails } from '../utils';
import { RoleSwitcherSheet, useCanSwitchRole } from './RoleSwitcherSheet';
import { useAppNavigation } from './useAppNavigation';
import { useCanOpen } from './useCanOpen';

interface RoleHomeHeaderProps extends Pick<HomeHeaderProps, 'title' | 'hero' | 'stats'> {
  /** Defaults to the role, with the workshop's name unless that is the title. */
  subtitle?: string;
  /** The source of `hero` and `stats`, which are left out if it failed with nothing to show. */
  query?: QueryState<unknown>;
}

function useDefaultSubtitle(title: string): string {
  const { t } = useTranslation();
  const mode = useMode();
  const account = useAccount();
  const name = useMembership()?.workshop_name ?? account.display_name;
  const roleName = mode !== 'pending' && mode !== 'newUser' && t(`common.roles.${mode}`);
  return joinDetails(roleName, name !== title && name);
}

function useHeaderActions(): HeaderAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const unreadCount = useLatestNotification()?.unread_count;
  const actions: HeaderAction[] = [];
  if (canOpen('Search')) {
    actions.push({
      icon: 'search-outline',
      label: t('common.actions.search'),
      onPress: () => navigation.navigate('Search'),
    });
  }
  if (canOpen('Notifications')) {
    actions.push({
      icon: 'notifications-outline',
      label: t('common.labels.notifications'),
      badgeCount: unreadCount,
      onPress: () => navigation.navigate('Notifications'),
    });
  }
  return actions;
}

/** The header of every home, with the role switcher, the search button and the bell. */
export function RoleHomeHeader({
  title,
  subtitle,
  query,
  ...figures
}: RoleHomeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const switcher = useDisclosure();
  const canSwitchRole = useCanSwitchRole();
  const defaultSubtitle = useDefaultSubtitle(title);
  const actions = useHeaderActions();
  const hasFailed = query?.error !== undefined && getDisplayedData(query) === undefined;
  return (
    <>
      <HomeHeader
        {...(!hasFailed && figures)}
        title={title}
        subtitle={subtitle ?? defaultSubtitle}
        actions={actions}
        switcher={
          canSwitchRole ? { label: t('shell.switcher.title'), onPress: switcher.open } : undefined
        }
      />
      <RoleSwitcherSheet {...switcher.sheetProps} />
    </>
  );
}
