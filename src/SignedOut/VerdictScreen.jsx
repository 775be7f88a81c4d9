import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import { firstDatedBy } from '../../rules/review/dating.js';
import { unsavedTest } from '../../rules/review/unsavedTest.js';
import TestResults from '../components/results/TestResults.jsx';
import Button from '../components/ui/Button.jsx';
import Screen from '../components/ui/Screen.jsx';
import { useHeader } from '../components/ui/useHeader.jsx';
import { useLook } from '../context/LookContext.jsx';
import SignInToSave from './SignInToSave.jsx';

// The page holds no control for a keyboard to move to.
const SCROLLS_BY_KEYBOARD = { tabIndex: 0 };

function newScan({ rawCode, source }) {
  const readMs = Date.now();
  const datedBy = firstDatedBy(unsavedTest({ rawCode }, readMs), source);
  return { id: newId(), rawCode, datedBy, readMs };
}

// Review for someone who is signed out: the results, with nothing to attach them to.
export default function VerdictScreen({ navigation, route }) {
  const { t } = useTranslation('firstSteps');
  const { tw } = useLook();
  const [scan] = useState(() => newScan(route.params));
  useHeader({ title: t('trial.title') });
  const footer = (
    <SignInToSave scan={scan}>
      <Button
        variant="secondary"
        icon={FileText}
        label={t('report:preview.title')}
        onPress={() => navigation.navigate('ReportPreview', { scan })}
        style={tw`shrink grow`}
      />
    </SignInToSave>
  );
  return (
    <Screen footer={footer} scrollProps={SCROLLS_BY_KEYBOARD}>
      <TestResults test={unsavedTest(scan, scan.readMs)} />
    </Screen>
  );
}
