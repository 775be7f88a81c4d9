import { useLook } from '../../context/LookContext.jsx';
import { STATUS_TONES } from '../../look/tokens.js';
import FindingPill from '../results/FindingPill.jsx';
import Pill from '../ui/Pill.jsx';
import RecordRow from '../ui/RecordRow.jsx';
import Text from '../ui/Text.jsx';

// A row that shows a summary from present/rowSummaries.js, once there is one. `badges` are the props of further pills.
// `owner` is a line of its own that says whose the asset is.
export default function SummaryRow({ summary, badges, owner, ...props }) {
  const { tw } = useLook();
  const { status, label, note, more = [] } = summary ?? {};
  const beneath = [
    ...(owner
      ? [
          <Text
            key="owner"
            size="xs"
            color="muted"
            numberOfLines={2}
            style={tw`-mt-0.5 w-full`}
          >
            {owner}
          </Text>,
        ]
      : []),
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
      {beneath.length > 0 && beneath}
    </RecordRow>
  );
}
