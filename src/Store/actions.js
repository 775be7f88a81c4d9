import { createAction } from '@reduxjs/toolkit';

// Events that more than one slice follows.
export const recordsChanged = createAction('records/changed');
export const memberClosed = createAction('member/closed');
export const summingWentOn = createAction('records/summingWentOn');
