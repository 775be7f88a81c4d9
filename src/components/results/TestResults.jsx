import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { isSample } from '../../../rules/samples.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useAnnouncement } from '../ui/useAnnouncement.js';
import { describeTest } from '../../present/wording.js';
import { selectOrganization } from '../../Store/session.js';
import Notice from '../ui/Notice.jsx';
import ReadingsCard from './ReadingsCard.jsx';
import SystemVerdicts from './SystemVerdicts.jsx';
import VerdictCard from './VerdictCard.jsx';

const asNotice = ({ key, title, body, prominent }) => (
  <Notice
    key={key}
    tone={prominent ? 'bad' : 'warn'}
    title={title}
    body={body}
  />
);

// A test's verdicts, cautions and readings. Children go between the verdicts and the readings.
export default function TestResults({ test, assetKind, children }) {
  const { t } = useTranslation('battery');
  const format = useFormat();
  const ownInterval = useSelector(selectOrganization)?.testIntervalDays;
  const testIntervalDays = test.sharedBy ? undefined : ownInterval;
  const { battery, starting, charging, cautions, charge } = describeTest(test, {
    t,
    format,
    testIntervalDays,
    assetKind,
  });
  useAnnouncement(
    t('capture:spokenVerdicts', {
      battery: battery.word,
      percent: format.percent(test.sohPct),
      starting: starting.word,
      charging: charging.word,
    }),
  );
  return (
    <>
      {cautions.filter(each => each.prominent).map(asNotice)}
      <VerdictCard sohPct={test.sohPct} battery={battery} />
      <SystemVerdicts starting={starting} charging={charging} />
      {cautions.filter(each => !each.prominent).map(asNotice)}
      {isSample(test) && (
        <Notice
          tone="neutral"
          icon={FlaskConical}
          title={t('sample')}
          body={t('capture:samples.notCounted')}
        />
      )}
      {children}
      <ReadingsCard test={test} charge={charge} />
    </>
  );
}
