import { useTranslation } from 'react-i18next';
import { unsavedTest } from '../../rules/review/unsavedTest.js';
import { useReportPaper } from '../components/reports/useReportPaper.js';
import Screen from '../components/ui/Screen.jsx';
import { useHeader } from '../components/ui/useHeader.jsx';
import { useDevice } from '../context/DeviceContext.jsx';
import { useFormat } from '../context/LocaleContext.jsx';
import { useLook } from '../context/LookContext.jsx';
import { testReport } from '../report/testReport.js';
import SignInToSave from './SignInToSave.jsx';

// The report that a scan would get. It can't be sent, since no organization issues it yet.
export default function VerdictReportScreen({ route }) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const { ReportView } = useDevice().reportViewer;
  const format = useFormat();
  const paper = useReportPaper();
  const { scan } = route.params;
  useHeader({ title: t('report:preview.title') });

  const { html } = testReport(
    {
      test: unsavedTest(scan, scan.readMs),
      issuer: {
        name: t('firstSteps:trial.issuer'),
        members: [],
        connections: [],
      },
    },
    { t, format, paper, now: scan.readMs, backdrop: colors.line },
  );
  return (
    <Screen scroll={false} footer={<SignInToSave scan={scan} />}>
      <ReportView html={html} accessibilityLabel={t('report:preview.label')} />
    </Screen>
  );
}
