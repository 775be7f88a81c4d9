import { createSlice } from '@reduxjs/toolkit';
import { AppError } from '../../rules/appError.js';
import { memberKeys, PREFERENCES_KEY } from '../sync/keys.js';
import { memberClosed } from './actions.js';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    phone: { theme: 'system', paper: null },
    member: {},
  },
  reducers: {
    preferencesChanged(state, { payload }) {
      Object.assign(state.phone, payload);
    },
    memberValuesChanged(state, { payload }) {
      Object.assign(state.member, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(memberClosed, state => {
      state.member = {};
    }),
});

export const { preferencesChanged, memberValuesChanged } =
  preferencesSlice.actions;

export const selectPreferences = state => state.preferences.phone;
export const selectMemberValue = (state, key) => state.preferences.member[key];

export const setPreference =
  (key, value) =>
  (dispatch, getState, { disk, inTurn }) =>
    inTurn(async () => {
      await disk.write([
        [PREFERENCES_KEY, { ...selectPreferences(getState()), [key]: value }],
      ]);
      dispatch(preferencesChanged({ [key]: value }));
    });

export const setMemberValue =
  (key, value) =>
  (dispatch, getState, { disk, inTurn }) =>
    inTurn(async () => {
      const { session, preferences } = getState();
      if (!session.member) {
        throw new AppError('signed_out');
      }
      const keys = memberKeys(session.account.id, session.member.id);
      await disk.write([
        [keys.values, { ...preferences.member, [key]: value }],
      ]);
      dispatch(memberValuesChanged({ [key]: value }));
    });

// Each member chooses, so the next account on a shared phone is not stamped unasked.
export const selectStampLocation = state =>
  selectMemberValue(state, 'stampLocation') === true;
export const setStampLocation = on => setMemberValue('stampLocation', on);
