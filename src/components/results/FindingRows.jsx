import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isDue } from '../../../rules/standing/findings.js';
import { effectiveTime } from '../../../rules/standing/history.js';
import { dotted } from '../../../rules/words/dotted.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { failureWarrantyText } from '../../present/batteryFacts.js';
import {
  daysLate,
  describeFinding,
  nextStepText,
} from '../../present/findings.js';
import { positionsText } from '../../present/wording.js';
import { useSharerName } from '../connections/useSharerName.js';
import Button from '../ui/Button.jsx';
import IconBadge from '../ui/IconBadge.jsx';
import { STATUS_ICONS } from '../ui/icons.js';
import Pill from '../ui/Pill.jsx';
import RecordRow from '../ui/RecordRow.jsx';
import Rows from '../ui/Rows.jsx';
import Text from '../ui/Text.jsx';

const MOST_UNFOLDED = 6;
const DUE_TYPES = ['untested', 'overdue'];

// It carries the finding's colour, so large text shrinks it but never drops it.
function FindingMark({ type, tone }) {
  const { cramped } = useLook();
  return (
    <IconBadge
      icon={STATUS_ICONS[type]}
      tone={tone}
      shape={cramped ? 'small' : 'row'}
    />
  );
}

function FindingRow({ finding, asset, standing, now }) {
  const { t } = useTranslation('history');
  const { tw, narrow } = useLook();
  const format = useFormat();
  const navigation = useNavigation();
  const { type, test, declined } = finding;
  const sharerName = useSharerName(test);
  const { tone, title, reading } = describeFinding(
    finding,
    { asset, standing },
    { t, format },
  );
  const step = nextStepText(finding, { asset, standing }, { t });
  const warranty = failureWarrantyText(finding, standing, now, { t, format });
  // A visit's own screen gives its date once.
  const day =
    !standing.visit?.tests.includes(test) &&
    format.shortDay(effectiveTime(test), now);
  const facts = [
    reading,
    narrow && day,
    sharerName && t('by', { name: sharerName }),
  ];
  const remark = [!declined && step, warranty].filter(Boolean).join('. ');
  return (
    <RecordRow
      leading={<FindingMark type={type} tone={declined ? 'neutral' : tone} />}
      title={title}
      detail={dotted(facts)}
      pill={
        day &&
        !narrow && (
          <Text size="xs" color="muted">
            {day}
          </Text>
        )
      }
      chevron
      onPress={() => navigation.navigate('TestDetail', { testId: test.id })}
    >
      {(declined || remark !== '') && (
        <>
          {declined && <Pill label={t('standing:declined')} />}
          <Text size="xs" weight="medium" style={tw`shrink`}>
            {remark}
          </Text>
        </>
      )}
    </RecordRow>
  );
}

// However many batteries are untested or overdue, they take one row.
function DueRow({ findings, asset, standing, now }) {
  const { t } = useTranslation('standing');
  const format = useFormat();
  const { type } = findings[0];
  const { tone, word, title, reading } = describeFinding(
    findings[0],
    { asset, standing },
    { t, format },
  );
  const battery =
    positionsText(
      t,
      findings.map(({ position }) => position),
    ) ??
    t('history:someBatteries', {
      some: findings.length,
      all: standing.batteries.length,
    });
  const overdue = type === 'overdue' && [
    t('late', {
      count: daysLate(standing.dueTime, standing.visit?.endTime ?? now),
    }),
    t('reading.overdue', { date: format.date(standing.stalestTime) }),
  ];
  return (
    <RecordRow
      leading={<FindingMark type={type} tone={tone} />}
      title={findings.length > 1 ? t('ofBattery', { battery, word }) : title}
      detail={overdue ? overdue.join(' · ') : reading}
    />
  );
}

// A standing's findings in one card, worst first. Each opens its test. Children, such as buttons, end the card.
// `withoutDue` is for a screen that says in its own way which batteries have no fresh test.
export default function FindingRows({
  asset,
  standing,
  now,
  withoutDue,
  children,
}) {
  const { t } = useTranslation('history');
  const { tw } = useLook();
  const [showsAll, setShowsAll] = useState(false);
  const shared = { asset, standing, now };
  const found = standing.findings.filter(finding => !isDue(finding));
  const isFolded = !showsAll && found.length > MOST_UNFOLDED;
  const due = (withoutDue ? [] : DUE_TYPES)
    .map(type => standing.findings.filter(finding => finding.type === type))
    .filter(findings => findings.length > 0);
  return (
    <Rows role="group" aria-label={t('findings')}>
      {(isFolded ? found.slice(0, MOST_UNFOLDED - 1) : found).map(finding => (
        <FindingRow
          key={`${finding.type} ${finding.position}`}
          finding={finding}
          {...shared}
        />
      ))}
      {isFolded && (
        <Button
          variant="quiet"
          label={t('showAll', { all: found.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {due.map(findings => (
        <DueRow key={findings[0].type} findings={findings} {...shared} />
      ))}
      {standing.stringHasFailed && (
        <Text weight="medium" tone="bad" style={tw`px-3.5 py-3`}>
          {t('battery:advice.wholeString')}
        </Text>
      )}
      {children}
    </Rows>
  );
}
