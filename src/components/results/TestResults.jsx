import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { batteryStatusOf } from '../../../rules/standing/findings.js';
import { isSample } from '../../../rules/samples.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { healthText } from '../../present/findings.js';
import Notice from '../ui/Notice.jsx';
import { useAnnouncement } from '../ui/useAnnouncement.js';
import ReadingsCard from './ReadingsCard.jsx';
import SystemVerdicts from './SystemVerdicts.jsx';
import { useTestWords } from './useTestWords.js';
import VerdictCard from './VerdictCard.jsx';
import WarningCard from './WarningCard.jsx';

const asNotice = ({ key, title, body, prominent }) => (
  <Notice
    key={key}
    tone={prominent ? 'bad' : 'warn'}
    title={title}
    body={body}
  />
);

// A test's verdicts, worst first, with its cautions and readings. Children go before the readings.
// The `asset` may be one that is not saved yet.
export default function TestResults({ test, asset, children }) {
  const { t } = useTranslation('battery');
  const format = useFormat();
  const { battery, systems, watch, cautions, charge } = useTestWords(
    test,
    asset,
  );
  const warnings = [...systems.filter(({ isFault }) => isFault), watch]
    .filter(Boolean)
    .map(warning => <WarningCard key={warning.name} {...warning} />);
  const status = batteryStatusOf(test);
  const warningsLead = status === 'good' && warnings.length > 0;
  useAnnouncement(
    t('testDetail:spokenVerdicts', {
      battery: (watch ?? battery).word,
      percent: healthText(test, { t, format }),
      ...Object.fromEntries(systems.map(({ id, word }) => [id, word])),
    }),
  );
  return (
    <>
      {cautions.filter(each => each.prominent).map(asNotice)}
      {warningsLead && warnings}
      <VerdictCard
        test={test}
        battery={battery}
        quiet={warningsLead || status === 'check_setting'}
      />
      {!warningsLead && warnings}
      <SystemVerdicts systems={systems.filter(({ isFault }) => !isFault)} />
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
