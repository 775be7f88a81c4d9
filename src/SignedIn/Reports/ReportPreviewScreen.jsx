import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useTranslation } from 'react-i18next';
import ReportTiles from '../../components/reports/ReportTiles.jsx';
import { useReportSource } from '../../components/reports/useReportSource.js';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ProgressBar from '../../components/ui/ProgressBar.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useErrorText } from '../../components/ui/useErrorText.js';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useDevice } from '../../context/DeviceContext.jsx';
import FleetContents from './FleetContents.jsx';
import { useBuiltReport } from './useBuiltReport.js';

function Preview({ navigation, subject }) {
  const { t } = useTranslation('report');
  const errorText = useErrorText();
  const { ReportView } = useDevice().reportViewer;
  const source = useReportSource(subject);
  const { report, error, progress, isCurrent } = useBuiltReport(source);

  useHeader({
    title: t(source?.title ?? 'preview.title'),
    action: {
      icon: Settings2,
      label: t('header.edit'),
      onPress: () => navigation.navigate('ReportHeader'),
    },
  });

  if (!source || error) {
    return (
      <Screen>
        <EmptyState
          icon={FileX}
          title={t(source ? 'preview.failed' : 'preview.gone.title')}
          hint={source ? errorText(error) : t('preview.gone.hint')}
        >
          <Button label={t('common:goBack')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  if (!report) {
    return (
      <Screen>
        {progress !== null && (
          <EmptyState icon={FileText} title={t('making')}>
            <ProgressBar progress={progress} label={t('making')} />
          </EmptyState>
        )}
      </Screen>
    );
  }
  const build = isCurrent ? () => report : source.build;
  return (
    <Screen
      scroll={false}
      footer={<ReportTiles texts={source.texts} build={build} />}
    >
      <ReportView html={report.html} accessibilityLabel={t('preview.label')} />
    </Screen>
  );
}

// The route's params are the report's subject.
export default function ReportPreviewScreen({ navigation, route: { params } }) {
  const { fleet } = params;
  return (
    <>
      {fleet && <FleetContents fleet={fleet} />}
      <Preview key={fleet?.contents} navigation={navigation} subject={params} />
    </>
  );
}
