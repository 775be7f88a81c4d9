// What a list's row says of a test, a visit or an asset. Each gives {status, label?, note, more}:
// its pill, the words under the pill, and further pills as [{status, label?}].
import { isDue } from '../../rules/standing/findings.js';
import { wasCharged } from '../../rules/standing/history.js';
import { listsBy } from '../../rules/support/listsBy.js';
import { daysLate, healthText, statusWord } from './findings.js';
import { positionText } from './wording.js';

const isOfSystem = ({ position }) => !position;

// "Battery 2" or "3 batteries", or null where the asset has only one.
export function whichBatteries(t, findings, asset) {
  return findings.length > 1
    ? t('battery:count', { count: findings.length })
    : positionText(t, findings[0], asset);
}

// One {status, label} for each type of finding, such as "Battery 2: Replace" or "Charging high".
export const findingLabels = (t, findings, asset) =>
  [...listsBy(findings, ({ type }) => type)].map(([status, alike]) => {
    const battery = alike[0].position && whichBatteries(t, alike, asset);
    const word = statusWord(t, status);
    const label = battery ? t('standing:ofBattery', { battery, word }) : word;
    return {
      status,
      label: alike.every(({ declined }) => declined)
        ? t('rows:declined', { label })
        : label,
    };
  });

// What a test's page, report and messages say of findingsBeside: {status, title, body}, or null with none.
export function stillOpenNotice(t, findings, asset) {
  const labels = findingLabels(t, findings, asset);
  return labels.length > 0
    ? {
        status: labels[0].status,
        title: t('rows:openElsewhere'),
        body: labels.map(({ label }) => label).join(' · '),
      }
    : null;
}

// No starting or charging fault goes unsaid, whatever the pill shows.
function summaryOf(findings, figure, t) {
  const [worst, ...others] = findings;
  const status = worst?.type ?? 'good';
  const faults = others.filter(isOfSystem).map(({ type }) => type);
  return faults.length === 1 && !isOfSystem(worst)
    ? { status, note: t(`rows:and.${faults[0]}`), more: [] }
    : { status, note: figure, more: faults.map(type => ({ status: type })) };
}

// "87% health", or "35% (provisional)".
export function healthFigure(test, { t, format }) {
  const percent = healthText(test, { t, format });
  return wasCharged(test) ? t('battery:healthFigure', { percent }) : percent;
}

// A battery that passed still says so under a system's fault.
function batteryFigure(test, findings, { t, format }) {
  const status = findings.find(each => !isOfSystem(each))?.type ?? 'good';
  return findings.length > 0 && isOfSystem(findings[0])
    ? t(`rows:battery.${status === 'watch' ? status : 'good'}`, {
        health: healthText(test, { t, format }),
      })
    : healthFigure(test, { t, format });
}

// `findings` are those of findingsOfTest.
export const testSummary = (test, findings, { t, format }) =>
  summaryOf(findings, batteryFigure(test, findings, { t, format }), t);

function standingFigure(
  asset,
  { findings, batteries, lowestPct },
  { t, format },
) {
  const worst = findings.find(each => !isOfSystem(each));
  if (!worst?.test && batteries.every(({ test }) => !test)) {
    return null;
  }
  if (batteries.length === 1) {
    const test = worst?.test ?? batteries[0].test;
    return batteryFigure(test, findings, { t, format });
  }
  if (!worst) {
    return t('rows:lowest', { percent: format.percent(lowestPct) });
  }
  const alike = findings.filter(({ type }) => type === worst.type);
  const figure = whichBatteries(t, alike, asset);
  return worst === findings[0]
    ? figure
    : t('rows:lesser', { figure, word: statusWord(t, worst.type) });
}

// "3 of 4 tested", or null when the visit left no battery out.
export function partTestedText(t, { counts, batteries }) {
  const all = batteries.length;
  return counts.untested > 0
    ? t('rows:partTested', { some: all - counts.untested, all })
    : null;
}

// `standing` is the one at that visit. A visit that left batteries out is never plain Good.
export function visitSummary(asset, standing, { t, format }) {
  const findings = standing.findings.filter(finding => !isDue(finding));
  const partTested = partTestedText(t, standing);
  if (partTested && findings.length === 0) {
    return { status: 'untested', label: partTested, note: null, more: [] };
  }
  const figure = standingFigure(
    asset,
    { ...standing, findings },
    { t, format },
  );
  const summary = summaryOf(findings, figure, t);
  if (partTested) {
    summary.more.push({ status: 'untested', label: partTested });
  }
  return summary;
}

// Nobody is late to test an archived asset.
export const lateText = ({ archived, dueTime }, { t, now }) =>
  archived ? null : t('standing:late', { count: daysLate(dueTime, now) });

export function assetSummary(asset, standing, { t, format, now }) {
  const figure =
    standing.status === 'overdue'
      ? lateText(standing, { t, now })
      : standingFigure(asset, standing, { t, format });
  return summaryOf(standing.findings, figure, t);
}

// "ZZX 4410 · Quay Bakery · North depot", less what the asset's name already says.
export const ownerText = (asset, group) =>
  [...new Set([asset.plate, asset.customerName, group?.name])]
    .filter(part => part && !asset.name.includes(part))
    .join(' · ');
