import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { unsavedTest } from '../../../rules/review/unsavedTest.js';
import TestResults from '../../components/results/TestResults.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { assetAndBatteryText } from '../../present/wording.js';
import { saveTest, timeOfSaving } from '../../Store/edits/testEdits.js';
import Attachments from './Attachments.jsx';
import TestFormPage from './TestFormPage.jsx';
import { useKeepInView } from './useKeepInView.js';
import { useTestForm } from './useTestForm.js';

export default function ReviewScreen({ navigation, route }) {
  const { t } = useTranslation('capture');
  const dispatch = useDispatch();
  // Timed afresh at each drawing, so that it stays after a teammate's test that arrives meanwhile.
  const test = unsavedTest(route.params, dispatch(timeOfSaving()));
  const form = useTestForm(test);
  const attachments = useKeepInView(form);
  const { asset } = form;
  useHeader({
    title: t('review.title'),
    subtitle: form.test.position
      ? assetAndBatteryText(t, form.test, asset)
      : asset?.name,
  });

  return (
    <TestFormPage
      unsaved
      form={form}
      scrollProps={attachments.scrollProps}
      onShowQuestion={attachments.show}
      discard={{
        title: t('review.discardTitle'),
        body: t('review.discardBody'),
      }}
      onSave={changes =>
        dispatch(saveTest({ ...changes, rawCode: test.rawCode }))
      }
      onSaved={saved =>
        navigation.replace('TestDetail', { testId: saved.id, justSaved: true })
      }
    >
      <TestResults test={form.test} asset={asset}>
        <Attachments form={form} onLayout={attachments.onLayout} />
      </TestResults>
    </TestFormPage>
  );
}
