// Undoing a merge gives back the smaller number of batteries. That must not hide what the asset's
// own tests have found since at the higher positions.
import { positionOf } from '../standing/history.js';

// A number that someone entered in between stays as it is.
export function countAfterUndo({ before, after }, tests) {
  const wasEntered = after.stamps?.batteryCount !== before.stamps?.batteryCount;
  return (wasEntered ? [] : tests)
    .map(positionOf)
    .filter(position => position <= before.batteryCount)
    .reduce((most, position) => Math.max(most, position), after.batteryCount);
}

// Call it once the push's tests are on their assets.
export async function keepTestedBatteries(draft) {
  for (const { before } of draft.steps.assets.filter(step => step.givesBack)) {
    const after = draft.get('assets', before.id);
    const tests = draft
      .remember('tests', await draft.source.childrenOf('tests', [after.id]))
      .concat(draft.written('tests'))
      .filter(test => test.assetId === after.id && !test.deletedAt);
    const batteryCount = countAfterUndo({ before, after }, tests);
    if (batteryCount > after.batteryCount) {
      draft.put('assets', { ...after, batteryCount });
    }
  }
}
