import { foldText } from '../../../rules/search.js';

export function groupsNamedLike(text, groups) {
  const wanted = foldText(text.trim());
  return groups.filter(({ name }) => foldText(name).includes(wanted));
}
