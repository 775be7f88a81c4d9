// A pattern is how a VIN starts: the three characters of its maker's prefix, then as many more as it takes.
// Among those, a dot is any character and [AB] is either. White space separates the patterns of a list.
const PREFIX_LENGTH = 3;

// Stands for the make where a pattern covers several.
export const SEVERAL = '';

const placesFixedBy = pattern => pattern.match(/\[.*?\]|\w/g).length;

function byPrefix(entries) {
  const index = new Map();
  for (const [value, list] of entries) {
    for (const pattern of list.split(/\s+/)) {
      const prefix = pattern.slice(0, PREFIX_LENGTH);
      const rule = {
        value,
        start: new RegExp(`^${pattern}`),
        fixed: placesFixedBy(pattern),
      };
      index.set(prefix, [...(index.get(prefix) ?? []), rule]);
    }
  }
  index.forEach(rules => rules.sort((a, b) => b.fixed - a.fixed));
  return index;
}

// From [value, list of patterns] pairs, a function that gives the value of the pattern that says most about a VIN.
export function patternFinder(entries) {
  let index;
  return vin => {
    index ??= byPrefix(entries);
    const rules = index.get(vin.slice(0, PREFIX_LENGTH));
    return rules?.find(({ start }) => start.test(vin))?.value;
  };
}
