import { useCallback, useMemo } from 'react';
import type { Language } from '../i18n';
import { selectIsOnline } from '../redux/connectionSlice';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  modeChosen,
  selectAccount,
  selectMembership,
  selectMode,
  selectRoles,
  type Account,
  type AccountMembership,
  type AppMode,
  type ModeChoice,
} from '../redux/sessionSlice';
import type { Role, Workshop } from '../services/api/generated';
import { chooseLanguage } from '../services/language';
import {
  forgetDeletedAccount,
  reloadAccount,
  signOut,
  startSession,
} from '../services/session/session';
import type { Tokens } from '../services/session/TokenStore';

/** Returns the signed-in user, with their memberships. */
export function useAccount(): Account {
  const account = useAppSelector(selectAccount);
  if (!account) throw new Error('useAccount was called on a signed-out screen');
  return account;
}

/** Returns the current membership, or null for a customer or a new user. */
export function useMembership(): AccountMembership | null {
  return useAppSelector(selectMembership);
}

/** Returns the current workshop. Only screens whose `access` lists roles may call it. */
export function useWorkshop(): Workshop {
  const workshop = useMembership()?.workshop;
  if (!workshop) throw new Error('useWorkshop was called without an active membership');
  return workshop;
}

export function useMode(): AppMode {
  return useAppSelector(selectMode);
}

/** Returns a function that tells whether the user holds any of the roles. The owner holds all. */
export function useHasRole(): (...roles: Role[]) => boolean {
  const heldRoles = useAppSelector(selectRoles);
  return useCallback((...roles) => roles.some(role => heldRoles.includes(role)), [heldRoles]);
}

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

interface SessionActions {
  startSession(tokens: Tokens): Promise<void>;
  signOut(): Promise<void>;
  /** Signs out without calling the server, and removes the account's queued writes. */
  forgetDeletedAccount(): Promise<void>;
  /** Await it after a write to memberships if the next step depends on the new ones. */
  reloadAccount(): Promise<void>;
  chooseMode(choice: ModeChoice): void;
  /** Restarts the app if the layout direction changes. */
  chooseLanguage(language: Language): Promise<void>;
}

export function useSessionActions(): SessionActions {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      startSession: tokens => dispatch(startSession(tokens)),
      signOut: () => dispatch(signOut()),
      forgetDeletedAccount: () => dispatch(forgetDeletedAccount()),
      reloadAccount: () => dispatch(reloadAccount()),
      chooseMode: choice => dispatch(modeChosen(choice)),
      chooseLanguage: language => dispatch(chooseLanguage(language)),
    }),
    [dispatch],
  );
}
