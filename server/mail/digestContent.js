import { batteryStatusOf, WORK_LISTS } from '../../rules/standing/findings.js';
import {
  effectiveTime,
  inTimeOrder,
  positionOf,
} from '../../rules/standing/history.js';
import { listsBy } from '../../rules/support/listsBy.js';
import { dotted } from '../../rules/words/dotted.js';
import { readingText } from '../../rules/words/findingReading.js';
import { createFormat } from '../../rules/words/format.js';

// What a summary says, for both its HTML and its text. A line is {word, detail, note?}.

const SECTIONS = ['failed', ...WORK_LISTS, 'soon'];
const MOST_POSITIONS_NAMED = 6;

// Null for a system, and for an asset's only battery.
function batteriesText(positions, asset, t) {
  const [first] = positions;
  if (!asset || !first || Math.max(asset.batteryCount, ...positions) === 1) {
    return null;
  }
  if (positions.length > MOST_POSITIONS_NAMED) {
    return t('several', { some: positions.length, all: asset.batteryCount });
  }
  if (positions.length > 1) {
    return t('batteries', { positions: positions.join(', ') });
  }
  const label = asset.batteryLabels?.[first - 1];
  return t('battery', { positions: first }) + (label ? ` (${label})` : '');
}

// The finding whose reading speaks for all that are alike, if one does.
function tellingFinding(alike) {
  if (alike[0].type === 'overdue') {
    return alike.toSorted((one, other) => inTimeOrder(one.test, other.test))[0];
  }
  return alike.length === 1 && alike[0].test ? alike[0] : null;
}

// For an asset's findings of one type.
function lineOf(alike, { asset, standing }, words) {
  const positions = alike.map(({ position }) => position);
  const telling = tellingFinding(alike);
  return {
    word: words.t(`standing:status.${alike[0].type}`),
    detail: dotted([
      batteriesText(positions, asset, words.t),
      telling && readingText(telling, standing, words),
    ]),
  };
}

function failureLine({ asset, test, replaced }, words) {
  const finding = {
    type: batteryStatusOf(test),
    position: positionOf(test),
    test,
  };
  const { word, detail } = lineOf([finding], { asset }, words);
  const declined = asset?.declinedTestIds?.includes(test.id);
  return {
    word,
    detail: dotted([detail, words.format.dayAndMonth(effectiveTime(test))]),
    note:
      (replaced && words.t('replaced')) ||
      (declined && words.t('standing:declined')),
  };
}

function linesOf(section, row, words) {
  if (section === 'failed') {
    return [failureLine(row, words)];
  }
  if (section === 'soon') {
    return [{ word: words.format.weekday(row.standing.dueTime) }];
  }
  const findings = row.standing.findings.filter(({ list }) => list === section);
  return [...listsBy(findings, ({ type }) => type).values()].map(alike =>
    lineOf(alike, row, words),
  );
}

// Null when there is nothing to say.
export function digestContent({ digest, organization, tally, now }, t) {
  const names = SECTIONS.filter(name => tally[name].count > 0);
  if (names.length === 0) {
    return null;
  }
  const { locale, timeZone, frequency } = digest;
  const format = createFormat({ locale, timeZone }, t);
  const counted = (key, count) =>
    t(key, { count, figure: format.integer(count) });
  const period = new Intl.DateTimeFormat(locale, {
    dateStyle: 'long',
    timeZone,
  }).formatRange(tally.from, tally.to - 1);
  const figures = names.map(name =>
    counted(`figures.${name}`, tally[name].count),
  );

  function sectionOf(name) {
    const { count, rows } = tally[name];
    return {
      name,
      title: t(`sections.${name}`),
      figure: format.integer(count),
      rows: rows.map(row => ({
        title: row.asset?.name ?? t('noAsset'),
        about: dotted([row.asset?.plate, row.group?.name]),
        lines: linesOf(name, row, { t, format }),
      })),
      more: count > rows.length ? counted('more', count - rows.length) : null,
    };
  }

  return {
    subject:
      organization.name + t('afterName', { figures: figures.join(', ') }),
    title: organization.name,
    subtitle: dotted([t(`title.${frequency}`), period]),
    tiles: WORK_LISTS.map(name => ({
      name,
      count: tally[name].count,
      figure: format.integer(tally[name].count),
      label: t(`standing:lists.${name}`),
    })),
    tilesCaption: t('tiles', { date: format.longDate(now) }),
    sections: names.map(sectionOf),
  };
}
