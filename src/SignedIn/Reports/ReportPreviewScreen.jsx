import FileX from 'lucide-react-native/icons/file-x';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ReportActions from '../../components/reports/ReportActions.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useReportBuilder } from '../../components/reports/useReportBuilder.js';

export default function ReportPreviewScreen({ navigation, route }) {
  const { testId, assetId } = route.params;
  const { t } = useTranslation('report');
  const backdrop = useLook().colors.line;
  const { ReportView } = useDevice().reportViewer;
  const buildReport = useReportBuilder({ testId, assetId });
  const report = useMemo(
    () => buildReport?.({ backdrop }),
    [buildReport, backdrop],
  );

  useHeader({
    title: t('preview.title'),
    action: {
      icon: Settings2,
      label: t('header.edit'),
      onPress: () => navigation.navigate('ReportHeader'),
    },
  });

  if (!report) {
    return (
      <Screen>
        <EmptyState
          icon={FileX}
          title={t('preview.gone.title')}
          hint={t('preview.gone.hint')}
        >
          <Button label={t('common:goBack')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      footer={<ReportActions testId={testId} assetId={assetId} />}
    >
      <ReportView html={report.html} accessibilityLabel={t('preview.label')} />
    </Screen>
  );
}
