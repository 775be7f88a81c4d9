import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { readTesterCode } from '../../../rules/testerCode.js';
import { judge } from '../../../rules/verdicts.js';
import TestResults from '../../components/results/TestResults.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { saveTest } from '../../Store/testEdits.js';
import Attachments from './Attachments.jsx';
import TestFormPage from './TestFormPage.jsx';
import { useKeepInView } from './useKeepInView.js';
import { useTestForm } from './useTestForm.js';

function unsavedTest(scan) {
  const { reading } = readTesterCode(scan.rawCode);
  return {
    ...scan,
    ...reading,
    ...judge(reading),
    createdAt: new Date().toISOString(),
  };
}

export default function ReviewScreen({ navigation, route }) {
  const { t } = useTranslation('capture');
  const dispatch = useDispatch();
  const toast = useToast();
  const [test] = useState(() => unsavedTest(route.params));
  const form = useTestForm(test);
  const { newAsset, batteryCode } = form.values;
  const attachments = useKeepInView();
  useHeader({ title: t('review.title') });

  return (
    <TestFormPage
      unsaved
      form={form}
      scrollProps={attachments.scrollProps}
      discard={{
        title: t('review.discardTitle'),
        body: t('review.discardBody'),
      }}
      onSave={changes =>
        dispatch(saveTest({ ...changes, rawCode: test.rawCode, batteryCode }))
      }
      onSaved={saved => {
        toast({ message: t('review.saved') });
        navigation.replace('TestDetail', { testId: saved.id });
      }}
    >
      <TestResults test={test} asset={newAsset ?? form.asset}>
        <Attachments
          form={form}
          takesBatteryCode
          onLayout={attachments.onLayout}
        />
      </TestResults>
    </TestFormPage>
  );
}
