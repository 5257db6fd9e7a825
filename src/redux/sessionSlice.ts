import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { GetMeApiResponse, Role } from '../services/api/generated';
import { expandRoles } from '../services/session/roles';

export type Account = GetMeApiResponse;
export type AccountMembership = Account['memberships'][number];

/** Selects the tabs: a staff role, the customer's, or an onboarding screen. */
export type AppMode = Role | 'customer' | 'pending' | 'newUser';

/** What the user chose in the switcher. It applies for as long as the account allows it. */
export type ModeChoice = { mode: Role; workshopId: string } | { mode: 'customer' };

export interface SessionState {
  isSignedIn: boolean;
  /** The last response of `GET /me`. It outlives the query cache, which a workshop switch resets. */
  account: Account | null;
  modeChoice: ModeChoice | null;
  /** The token of an approval link that waits for sign-in. */
  approvalToken: string | null;
}

const initialState: SessionState = {
  isSignedIn: false,
  account: null,
  modeChoice: null,
  approvalToken: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state) {
      state.isSignedIn = true;
    },
    sessionEnded: state => ({ ...initialState, approvalToken: state.approvalToken }),
    accountLoaded(state, action: PayloadAction<Account>) {
      state.account = action.payload;
    },
    modeChosen(state, action: PayloadAction<ModeChoice>) {
      state.modeChoice = action.payload;
    },
    approvalTokenChanged(state, action: PayloadAction<string | null>) {
      state.approvalToken = action.payload;
    },
  },
});

export const { sessionStarted, sessionEnded, accountLoaded, modeChosen, approvalTokenChanged } =
  sessionSlice.actions;

type State = { session: SessionState };

export const selectAccount = ({ session }: State): Account | null =>
  session.isSignedIn ? session.account : null;

export const selectUserId = (state: State): string | null => selectAccount(state)?.id ?? null;

export const selectActiveMemberships = createSelector(
  [selectAccount],
  account => account?.memberships.filter(membership => membership.status === 'active') ?? [],
);

/** Returns the membership in which the user works now, or null for a customer or a new user. */
export function selectMembership(state: State): AccountMembership | null {
  const { modeChoice } = state.session;
  if (modeChoice?.mode === 'customer' && selectAccount(state)?.is_customer) return null;
  const memberships = selectActiveMemberships(state);
  const chosenId = modeChoice?.mode === 'customer' ? undefined : modeChoice?.workshopId;
  return memberships.find(({ workshop_id }) => workshop_id === chosenId) ?? memberships[0] ?? null;
}

export const selectWorkshopId = (state: State): string | null =>
  selectMembership(state)?.workshop_id ?? null;

/** Returns the roles held in the current workshop, the owner's implied roles included. */
export const selectRoles = createSelector([selectMembership], membership =>
  expandRoles(membership?.roles ?? []),
);

export function selectMode(state: State): AppMode {
  const roles = selectRoles(state);
  const role = roles.find(held => held === state.session.modeChoice?.mode) ?? roles[0];
  if (role) return role;
  const account = selectAccount(state);
  if (account?.is_customer) return 'customer';
  return account?.memberships.some(({ status }) => status === 'pending') ? 'pending' : 'newUser';
}
