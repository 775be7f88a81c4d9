import { STATUS_TONES } from '../../look/tokens.js';
import FindingPill from '../results/FindingPill.jsx';
import Pill from '../ui/Pill.jsx';
import RecordRow from '../ui/RecordRow.jsx';

// A row that shows a summary from present/rowSummaries.js, once there is one. `badges` are the props of further pills.
export default function SummaryRow({ summary, badges, ...props }) {
  const { status, label, note, more = [] } = summary ?? {};
  const pills = [
    ...more.map(finding => <FindingPill key={finding.status} {...finding} />),
    ...badges
      .filter(Boolean)
      .map(badge => <Pill key={badge.label} {...badge} />),
  ];
  return (
    <RecordRow
      tone={status === 'overdue' ? 'neutral' : STATUS_TONES[status]}
      pill={status && <FindingPill status={status} label={label} />}
      note={note}
      {...props}
    >
      {pills.length > 0 && pills}
    </RecordRow>
  );
}
