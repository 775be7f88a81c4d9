import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { scanFor } from '../../../rules/standing/scans.js';
import Text from '../../components/ui/Text.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { deleteAsset } from '../../Store/edits/assetEdits.js';
import { selectMember } from '../../Store/account/session.js';
import { editTest } from '../../Store/edits/testEdits.js';
import { selectTestById } from '../../Store/tests.js';
import Attachments from './Attachments.jsx';
import { DateFold } from './DateQuestion.jsx';
import TestFormPage from './TestFormPage.jsx';
import { useKeepInView } from './useKeepInView.js';
import { useTestForm } from './useTestForm.js';

// A test that two people scanned shows both their notes, and each edits their own.
function selectTestToEdit(state, testId) {
  const test = selectTestById(state, testId);
  return { ...test, notes: scanFor(selectMember(state), test).notes };
}

export default function EditTestScreen({ navigation, route }) {
  const { t } = useTranslation('capture');
  const dispatch = useDispatch();
  const store = useStore();
  // Read once, so that a sync never rewrites the form under the user's hands.
  const [test] = useState(() =>
    selectTestToEdit(store.getState(), route.params.testId),
  );
  const form = useTestForm(test);
  const questions = useKeepInView(form);
  useHeader({ title: t('edit.title') });

  async function save(changes) {
    const { leftBehind } = form.attachment;
    // First, or the server would merge it into the asset that takes over its VIN.
    if (leftBehind) {
      await dispatch(deleteAsset(leftBehind.id));
    }
    await dispatch(editTest(test.id, changes));
  }

  return (
    <TestFormPage
      form={form}
      unsaved={Object.keys(form.changes).length > 0}
      scrollProps={questions.scrollProps}
      onShowQuestion={questions.show}
      onSave={save}
      onSaved={navigation.goBack}
    >
      <Text color="muted">{t('review:editLead')}</Text>
      <Attachments form={form} onLayout={questions.onLayout} />
      {!form.place.showsDates && <DateFold form={form} />}
    </TestFormPage>
  );
}
