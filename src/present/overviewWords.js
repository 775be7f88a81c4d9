import { readRating } from '../../rules/batteries/rating.js';
import { batteryKindText } from './wording.js';

// "12 V AGM, 700 CCA"
export function ratingText(t, rating) {
  const battery = readRating(rating);
  return `${batteryKindText(t, battery)}, ${t('battery:cca', { cca: battery.ratedCca })}`;
}

// An overview's authors, each with a `name`. Members for whom `nameOf` has none are numbered.
export function namedAuthors(authors, { members, connections, nameOf }, t) {
  const withId = (list, id) => list.find(each => each.id === id);
  const names = authors.map(
    ({ id }) =>
      withId(connections, id)?.organizationName ?? nameOf(withId(members, id)),
  );
  const unnamed = authors.filter((author, index) => !names[index]);
  return authors.map((author, index) => ({
    ...author,
    name:
      names[index] ??
      t('overview:unnamed', {
        count: unnamed.length,
        number: unnamed.indexOf(author) + 1,
      }),
  }));
}
