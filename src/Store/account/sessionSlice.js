import { createSlice } from '@reduxjs/toolkit';

export const NO_PROFILE = {
  account: null,
  member: null,
  organization: null,
  members: [],
  connections: [],
  declined: [],
};

// `signIn` is what the Sign in screen shows: {reason, address} of a 401, and a `codeRequest`.
const initialState = {
  stage: 'starting',
  signIn: {},
  logo: null,
  ...NO_PROFILE,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    storageFailed: () => ({ ...initialState, stage: 'storageFailed' }),
    signedOut: (state, { payload }) => ({
      ...initialState,
      stage: 'signedOut',
      signIn: { ...state.signIn, ...payload },
    }),
    signInChanged(state, { payload }) {
      Object.assign(state.signIn, payload);
    },
    // Membership decides where a sign-in leads, be it the first or the fiftieth.
    signedIn: (state, { payload: profile }) => ({
      ...initialState,
      ...profile,
      stage: profile.member ? 'signedIn' : 'noOrganization',
    }),
    profileChanged: (state, { payload }) => Object.assign(state, payload),
    logoChanged(state, { payload }) {
      state.logo = payload;
    },
  },
});

export const {
  storageFailed,
  signedOut,
  signInChanged,
  signedIn,
  profileChanged,
  logoChanged,
} = sessionSlice.actions;
