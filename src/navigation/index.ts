export { RoleHomeHeader } from './RoleHomeHeader';
export { RoleSwitcherSheet, useCanSwitchRole } from './RoleSwitcherSheet';
export type { ScreenName, RouteProps } from './types';
export { useAppNavigation, type AppNavigation } from './useAppNavigation';
export { useCanOpen } from './useCanOpen';
