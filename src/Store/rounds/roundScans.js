import { v4 as newId } from 'uuid';
import { mayChangeTest } from '../../../rules/accounts/roles.js';
import { predatesVisit } from '../../../rules/standing/history.js';
import { readReportCode } from '../../../rules/codes/reportCode.js';
import { scanFor } from '../../../rules/standing/scans.js';
import { readTesterCode, sameReading } from '../../../rules/testerCode.js';
import { selectAssetById } from '../assets.js';
import { addRoundStep, changeRound } from './roundEdits.js';
import {
  selectIsStale,
  selectLatestOf,
  selectRoundProgress,
  selectUntestedFitting,
} from './rounds.js';
import { selectMember } from '../account/session.js';
import { editTest, saveTest, timeOfSaving } from '../edits/testEdits.js';
import { selectTestsWithSameStamp } from '../tests.js';

export function selectMayChange(state, test) {
  const member = selectMember(state);
  return mayChangeTest(member, scanFor(member, test));
}

function selectNewBatteryFields(state, round, { batteryCount }, position) {
  const fitting = selectUntestedFitting(state, round);
  if (!fitting || !(position in fitting.serials)) {
    return {};
  }
  const { warrantyMonths, batteryCode, serials } = fitting;
  const isWholePack = Object.keys(serials).length === batteryCount;
  return {
    newBattery: true,
    warrantyMonths: warrantyMonths ?? undefined,
    batteryCode: batteryCode ?? undefined,
    batterySerial: serials[position] ?? undefined,
    assetChanges: batteryCode && isWholePack ? { batteryCode } : undefined,
  };
}

// The step is written before its test, so no restart can leave a saved test out of the round.
const addTest =
  (start, test, write) =>
  async (dispatch, getState, { clock }) => {
    const round = selectLatestOf(getState(), start);
    const progress = selectRoundProgress(getState(), round);
    if (
      progress.position === null ||
      selectIsStale(getState(), round, clock.now())
    ) {
      return null;
    }
    const asset = selectAssetById(getState(), round.assetId);
    const now = dispatch(timeOfSaving());
    const isOld = predatesVisit({ createdAt: now, ...test }, Date.parse(now));
    await dispatch(
      addRoundStep(round, { testId: test.id, ...(isOld && { isOld }) }),
    );
    return dispatch(
      write({
        assetId: asset.id,
        position: progress.position,
        jobNumber: (!isOld && round.jobNumber) || undefined,
        ...selectNewBatteryFields(getState(), round, asset, progress.position),
      }),
    );
  };

function addScan(round, rawCode, datedBy) {
  const scan = { id: newId(), rawCode, datedBy };
  return addTest(
    round,
    { ...readTesterCode(rawCode).reading, ...scan },
    fields => saveTest({ ...fields, ...scan }),
  );
}

// A round never asks for a date: the phone's clock dates a live read, and the tester's a code on a report.
export function saveRoundScan(round, code) {
  const { rawCode, number } = readReportCode(code);
  return addScan(round, rawCode, number === null ? 'phone' : 'tester');
}

// A teammate's test can't be edited, but a second scan of its code shows as one test with it.
// That scan gives the test its date, so an old one must not be dated by the phone.
export const takeIntoRound = (round, test) => (dispatch, getState) => {
  if (selectMayChange(getState(), test)) {
    return dispatch(addTest(round, test, fields => editTest(test.id, fields)));
  }
  const isOld = predatesVisit(test, Date.parse(dispatch(timeOfSaving())));
  return dispatch(addScan(round, test.rawCode, isOld ? 'tester' : 'phone'));
};

export const setJobNumber =
  (tests, jobNumber) => async (dispatch, getState) => {
    for (const test of tests.filter(each =>
      selectMayChange(getState(), each),
    )) {
      await dispatch(editTest(test.id, { jobNumber }));
    }
  };

// For the tests that it has, and those to come.
export const setRoundJobNumber =
  (start, jobNumber) => async (dispatch, getState) => {
    await dispatch(changeRound(start, { jobNumber }));
    const round = selectLatestOf(getState(), start);
    const { scans } = selectRoundProgress(getState(), round);
    await dispatch(setJobNumber(scans, jobNumber));
  };

// The newest saved test with these very readings, and whether this round saved it.
export function selectRepeatOf(state, start, reading) {
  const isSame = test => sameReading(test, reading);
  const { scans } = selectRoundProgress(state, selectLatestOf(state, start));
  const inRound = scans.findLast(isSame);
  const test = inRound ?? selectTestsWithSameStamp(state, reading).find(isSame);
  return test && { test, inRound: Boolean(inRound) };
}
