import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import { effectiveTime } from '../../../rules/standing/history.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useSharerName } from '../connections/useSharerName.js';
import TestRow from './TestRow.jsx';

// A test among others of its battery. With no `title`, its date leads.
export default function DatedTestRow({ asset, test, title, ...props }) {
  const { t } = useTranslation('battery');
  const format = useFormat();
  const sharerName = useSharerName(test);
  const [heading, ...facts] = [
    title,
    format.date(effectiveTime(test)),
    t('cca', { cca: test.measuredCca }),
    !title && format.volts(test.ocv),
  ].filter(Boolean);
  return (
    <TestRow
      asset={asset}
      test={test}
      title={heading}
      detail={facts.join(' · ')}
      badges={[sharerName && { label: sharerName, icon: Link2, tone: 'info' }]}
      {...props}
    />
  );
}
