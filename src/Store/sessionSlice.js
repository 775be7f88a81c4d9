import { createSlice } from '@reduxjs/toolkit';

export const NO_PROFILE = {
  account: null,
  member: null,
  organization: null,
  members: [],
  connections: [],
};

const initialState = { stage: 'starting', signOutReason: null, ...NO_PROFILE };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    storageFailed: () => ({ ...initialState, stage: 'storageFailed' }),
    signedOut: (state, { payload: signOutReason }) => ({
      ...initialState,
      stage: 'signedOut',
      signOutReason,
    }),
    // Membership decides where a sign-in leads, be it the first or the fiftieth.
    signedIn: (state, { payload: profile }) => ({
      ...initialState,
      ...profile,
      stage: profile.member ? 'signedIn' : 'noOrganization',
    }),
    profileChanged: (state, { payload }) => Object.assign(state, payload),
  },
});

export const { storageFailed, signedOut, signedIn, profileChanged } =
  sessionSlice.actions;
