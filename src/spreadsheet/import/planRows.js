import { mapInSlices, partOf } from '../../../rules/support/slices.js';
import { changesTo, fieldsOfNew } from './assetFields.js';
import { kindReader } from './kindClues.js';
import { matchAssets } from './matchAssets.js';
import {
  askBatteryCount,
  askIfSame,
  createQuestions,
  kindsOf,
  LEAVE_OUT,
} from './questions.js';

const byRow = (first, second) => first.row - second.row;

function withGroupNames({ assets, groups }, signal) {
  const names = new Map(groups.map(({ id, name }) => [id, name]));
  const named = asset => ({ ...asset, group: names.get(asset.groupId) });
  return mapInSlices(assets, named, { signal });
}

// Gives a function from an entry and its asset to {row, asset, changes, problems}.
function updatePlanner({ assets, isClosedGroup }) {
  const vins = new Set(assets.map(({ vin }) => vin));
  const readKind = kindReader();
  const refusals = {
    // Two assets with one VIN would be merged.
    vin: vin => vins.has(vin) && 'import_vin_taken',
    group: name => isClosedGroup?.(name) && 'import_shared_group',
  };
  return (entry, asset) => {
    const { typed } = readKind(entry);
    const problems = [...entry.problems];
    const changes = changesTo(asset, entry, typed).filter(
      ({ field, after }) => {
        const reason = refusals[field]?.(after);
        if (reason) {
          problems.push({ field, value: after, reason });
        }
        return !reason;
      },
    );
    return { row: entry.row, asset, changes, problems };
  };
}

// What the rows from readRows would do to a fleet of {assets, groups, isClosedGroup?(name)}.
// `answers` has the user's answers by question id. Each row ends in `added`, `changed`, `unchanged` or
// `leftOut`, unless it waits to be told whether it is an asset that the fleet has.
export async function planRows(read, fleet, answers, slicing = {}) {
  const assets = await withGroupNames(fleet, slicing.signal);
  const matches = await matchAssets(read.entries, assets, slicing);
  const questions = createQuestions(answers);
  const planUpdate = updatePlanner(fleet);
  const plan = { added: [], changed: [], unchanged: [] };
  const leftOut = [...read.leftOut];
  const fresh = [];

  function sort(entry) {
    const match = matches.get(entry);
    const plainly = match ? 'same' : 'another';
    const answer = match?.doubt ? askIfSame(entry, match, questions) : plainly;
    if (answer === 'another') {
      fresh.push(entry);
    } else if (answer === 'same') {
      const update = planUpdate(entry, match.asset);
      plan[update.changes.length > 0 ? 'changed' : 'unchanged'].push(update);
    }
  }
  await mapInSlices(read.entries, sort, partOf(slicing, 0.2, 0.5));

  const kinds = await kindsOf(fresh, questions, partOf(slicing, 0.5, 0.7));
  function add([index, kind]) {
    const { row, cells, given, problems, zeroRestored } = fresh[index];
    if (kind === LEAVE_OUT) {
      leftOut.push({ row, cells, problems: [], reason: 'import_by_choice' });
      return;
    }
    const batteryCount =
      given.batteryCount ?? (kind && askBatteryCount(kind, assets, questions));
    const fields = fieldsOfNew(fresh[index], { kind, batteryCount });
    plan.added.push({ row, fields, problems, zeroRestored });
  }
  await mapInSlices([...kinds.entries()], add, partOf(slicing, 0.7, 1));

  return {
    ...plan,
    leftOut: leftOut.sort(byRow),
    withProblems: Object.values(plan)
      .flatMap(rows => rows.filter(({ problems }) => problems.length > 0))
      .sort(byRow),
    questions: questions.all(),
  };
}
