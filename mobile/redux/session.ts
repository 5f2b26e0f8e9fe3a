import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Role } from '@nearpaw/domain';

export interface Session {
  token: string;
  accountId: string;
  /** The role last chosen on this device. */
  role?: Role;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null as Session | null,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<Session>) => payload,
    signedOut: () => null,
    roleChosen: (session, { payload }: PayloadAction<Role>) =>
      session && { ...session, role: payload },
  },
});

export const { signedIn, signedOut, roleChosen } = sessionSlice.actions;
