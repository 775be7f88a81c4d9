import { createSelector, createSlice } from '@reduxjs/toolkit';
import { memberClosed, recordsChanged } from './actions.js';

const initialState = {
  // Whether the server answers, and whether the phone has a network at all.
  online: true,
  connected: null,
  downloaded: false,
  syncing: false,
  progress: null,
  waitingCount: 0,
  waitingTestCount: 0,
  failedCount: 0,
  discardableCount: 0,
  strandedAssetIds: [],
  recordFailure: null,
  syncFailure: null,
  lastBackedUpAt: null,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    statusChanged: (state, { payload }) => Object.assign(state, payload),
  },
  extraReducers: builder =>
    builder
      .addCase(recordsChanged, (state, { payload }) =>
        Object.assign(state, payload.counts),
      )
      .addCase(memberClosed, ({ connected }) => ({
        ...initialState,
        connected,
      })),
});

export const { statusChanged } = syncStatusSlice.actions;

export const selectSyncStatus = createSelector(
  [state => state.syncStatus],
  ({ recordFailure, syncFailure, ...status }) => ({
    ...status,
    failure: recordFailure ?? syncFailure,
  }),
);

// Resolves when the sync has ended. How it went is in the status.
export const syncNow =
  () =>
  async (dispatch, getState, { live }) =>
    live.engine?.syncNow();

export const retryFailed =
  () =>
  async (dispatch, getState, { live }) =>
    live.engine?.retryFailed();

// Goes back to the server's version of each record whose change it refused.
export const discardRefused =
  () =>
  async (dispatch, getState, { live }) =>
    live.engine?.discardRefused();
