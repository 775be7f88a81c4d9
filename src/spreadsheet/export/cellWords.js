// Each group of words is looked up once: a call to `t` for every cell would take most of an export's time.
export function cellWords(t) {
  const group = key => t(key, { returnObjects: true });
  return {
    kinds: group('battery:kinds'),
    types: group('battery:types'),
    verdicts: group('battery:verdicts'),
    statuses: group('standing:status'),
    lists: group('standing:lists'),
    declined: t('standing:declined'),
    never: t('groups:interval.never'),
    yes: t('csv:yes'),
  };
}
