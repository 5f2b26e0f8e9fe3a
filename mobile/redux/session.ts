import { createReducer, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Role } from '@nearpaw/domain';

export interface Session {
  token: string;
  accountId: string;
  /** The key that opened it, if one did. */
  deviceKey?: string;
  /** The role last chosen on this device. */
  role?: Role;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as Session | null,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<Session>) => payload,
    signedOut: () => null,
    accountDeleted: (session, { payload: accountId }: PayloadAction<string | undefined>) =>
      session?.accountId === accountId ? null : session,
    roleChosen: (session, { payload }: PayloadAction<Role>) =>
      session && { ...session, role: payload },
  },
});

export const { signedIn, signedOut, accountDeleted, roleChosen } = sessionSlice.actions;

/** True from a deletion until the next sign-in, so that Sign-in can say that it went through. */
export const justDeletedReducer = createReducer(false, (on) =>
  on.addCase(accountDeleted, () => true).addCase(signedIn, () => false),
);
