import { describeFinding, healthText } from './findings.js';
import { findingLabels, lateText, whichBatteries } from './rowSummaries.js';
import { positionsText } from './wording.js';

const ofType = (findings, type) => findings.filter(each => each.type === type);

// "Battery 2: 448 of 700 CCA, 64%", "Batteries 1, 3" or "9 of 40 batteries".
function findingsText(alike, { asset, standing }, { t, format }) {
  if (alike.length > 1) {
    const positions = alike.map(({ position }) => position);
    return (
      positionsText(t, positions) ??
      t('work:several', { some: alike.length, all: standing.batteries.length })
    );
  }
  const { battery, reading } = describeFinding(
    alike[0],
    { asset, standing },
    { t, format },
  );
  return battery
    ? t('standing:ofBattery', { battery, word: reading })
    : reading;
}

function overdueText(overdue, { asset, standing }, { t, format, now }) {
  const { batteries, lastVisit, stalestTime, lowestPct } = standing;
  if (overdue.every(({ position }) => !batteries[position - 1].inLastVisit)) {
    return t('work:skipped', {
      count: overdue.length,
      batteries: whichBatteries(t, overdue, asset) ?? t('battery:battery'),
      date: format.date(lastVisit.endTime),
    });
  }
  const health =
    lowestPct === null
      ? healthText(overdue[0].test, { t, format })
      : format.percent(lowestPct);
  return t('work:last', { health, date: format.shortDay(stalestTime, now) });
}

function dueReason(findings, subject, words) {
  const { t } = words;
  const { batteries } = subject.standing;
  const overdue = ofType(findings, 'overdue');
  const [some, all] = [findings.length - overdue.length, batteries.length];
  const more =
    some > 0 && some < all
      ? [{ status: 'untested', label: t('work:untested', { some, all }) }]
      : [];
  if (overdue.length === 0) {
    return { status: null, detail: more[0]?.label, more: [] };
  }
  return {
    status: 'overdue',
    label: lateText(subject.standing, words),
    detail: overdueText(overdue, subject, words),
    more,
  };
}

// Why an asset is on a work list, as a row's summary with a `detail`. `words` is {t, format, now}.
// An asset that was never tested has neither a `status` nor a `detail`.
export function workReason(list, { asset, standing }, words) {
  const { t } = words;
  const findings = standing.findings.filter(each => each.list === list);
  if (list === 'due' || findings.length === 0) {
    return dueReason(findings, { asset, standing }, words);
  }
  const [{ status }, ...more] = findingLabels(t, findings, asset);
  return {
    status,
    detail: findingsText(ofType(findings, status), { asset, standing }, words),
    more,
  };
}
