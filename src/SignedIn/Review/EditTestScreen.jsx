import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import Text from '../../components/ui/Text.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { editTest } from '../../Store/testEdits.js';
import { selectTestById } from '../../Store/tests.js';
import Attachments from './Attachments.jsx';
import { editedPart } from './testForm.js';
import TestFormPage from './TestFormPage.jsx';
import { useTestForm } from './useTestForm.js';

export default function EditTestScreen({ navigation, route }) {
  const { t } = useTranslation('capture');
  const dispatch = useDispatch();
  const store = useStore();
  // Read once, so that a sync never rewrites the form under the user's hands.
  const [test] = useState(() =>
    selectTestById(store.getState(), route.params.testId),
  );
  const form = useTestForm(test);
  useHeader({ title: t('edit.title') });

  return (
    <TestFormPage
      form={form}
      unsaved={form.changedFields.length > 0}
      onSave={changes =>
        dispatch(editTest(test.id, editedPart(changes, form.changedFields)))
      }
      onSaved={navigation.goBack}
    >
      <Text color="muted">{t('edit.lead')}</Text>
      <Attachments form={form} />
    </TestFormPage>
  );
}
