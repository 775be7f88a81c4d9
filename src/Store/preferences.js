import { createSlice } from '@reduxjs/toolkit';
import { AppError } from '../../rules/support/appError.js';
import { PAPER_POINTS } from '../report/paper.js';
import { memberKeys, PREFERENCES_KEY } from '../sync/storage/keys.js';
import {
  isListOf,
  isObject,
  isText,
  readSoundFields,
} from '../sync/storage/soundFields.js';
import { memberClosed } from './actions.js';

export const THEMES = ['system', 'light', 'dark'];

const orNone = check => value => (value ?? null) === null || check(value);

// A stored value that fails its check is dropped, and its default applies.
const PREFERENCES = {
  theme: theme => THEMES.includes(theme),
  paper: orNone(paper => Object.keys(PAPER_POINTS).includes(paper)),
  zoomed: isObject,
};
const MEMBER_VALUES = {
  chosenGroupId: orNone(isText),
  importChoices: isListOf(
    choices => isObject(choices?.picks) && isObject(choices.answers),
  ),
  lastImport: orNone(last => isText(last.id) && isText(last.fileName)),
  rounds: isListOf(
    round =>
      isListOf(isObject)(round?.steps) &&
      orNone(Array.isArray)(round.positions),
  ),
};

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

const { preferencesChanged } = preferencesSlice.actions;
export const { memberValuesChanged } = preferencesSlice.actions;

export const restorePreferences = () => async (dispatch, getState, services) =>
  dispatch(
    preferencesChanged(
      await readSoundFields(services, PREFERENCES_KEY, PREFERENCES),
    ),
  );

export const readMemberValues = (services, keys) =>
  readSoundFields(services, keys.values, MEMBER_VALUES);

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
