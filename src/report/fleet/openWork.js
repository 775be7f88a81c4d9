import { isDue, rankOfStatus } from '../../../rules/standing/findings.js';
import { openSince } from '../../../rules/overview/openSince.js';
import { dotted } from '../../../rules/words/dotted.js';
import { failureWarrantyText } from '../../present/batteryFacts.js';
import { describeFinding } from '../../present/findings.js';
import { testedByText } from '../issuer.js';
import { table } from '../parts/table.js';

function findingRow(finding, subject, context) {
  const { type, test, declined } = finding;
  const { asset, standing, issuer, time } = subject;
  const { t, format } = context;
  const { word, battery, reading } = describeFinding(finding, subject, context);
  const since = openSince(finding, standing);
  const notes = [
    declined && t('standing:declined'),
    failureWarrantyText(finding, standing, time, context),
    testedByText(t, test, issuer),
  ];
  return {
    rank: rankOfStatus(type),
    since,
    cells: [
      { text: asset.name, note: battery },
      { sign: type, text: word },
      reading,
      format.date(since),
      dotted(notes),
    ],
  };
}

// A row for each of an asset's findings. Tests that are due show in the list of assets.
export const openWorkRows = (subject, context) =>
  subject.standing.findings
    .filter(finding => !isDue(finding))
    .map(finding => findingRow(finding, subject, context));

export function openWorkTable(rows, context) {
  const { t } = context;
  return table(
    {
      heading: t('fleetReport:openWork'),
      columns: [
        { heading: t('fleetReport:columns.asset'), kind: 'name', share: 10 },
        { heading: t('visitReport:findings.finding'), width: 134 },
        { heading: t('visitReport:findings.reading'), share: 14 },
        { heading: t('fleetReport:columns.since'), width: 94 },
        { heading: t('fleetReport:columns.note'), share: 9 },
      ],
      rows: [...rows].sort(
        (one, other) => one.rank - other.rank || one.since - other.since,
      ),
    },
    context,
  );
}
