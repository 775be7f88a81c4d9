import { createListSelector } from './listSelector.js';
import { selectMemberValue, setMemberValue } from './preferences.js';
import { ownRows, survivorOf } from './records/assetIndex.js';
import { sortedByName } from './records/byName.js';

const selectTable = state => state.records.index.groups;

// By name.
export const selectGroups = createListSelector([selectTable], groups =>
  sortedByName(ownRows(groups)),
);

// A group that was merged into another is found as that one.
export const selectGroupById = (state, id) =>
  survivorOf(selectTable(state), id);

// Null for all groups, which is also what a deleted group's choice reads as.
export const selectChosenGroupId = state =>
  selectGroupById(state, selectMemberValue(state, 'chosenGroupId'))?.id ?? null;

export const chooseGroup = id => setMemberValue('chosenGroupId', id);
