import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { mayChangeTest } from '../../../rules/accounts/roles.js';
import { effectiveTime } from '../../../rules/standing/history.js';
import { scanFor, scansOf } from '../../../rules/standing/scans.js';
import Button from '../../components/ui/Button.jsx';
import DeleteButton from '../../components/ui/DeleteButton.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ReportActions from '../../components/reports/ReportActions.jsx';
import Screen from '../../components/ui/Screen.jsx';
import TestResults from '../../components/results/TestResults.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useUndoToast } from '../../components/ui/useUndoToast.js';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { positionText } from '../../present/wording.js';
import { selectAssetById } from '../../Store/assets.js';
import { selectMember } from '../../Store/account/session.js';
import { deleteTest, restoreTest } from '../../Store/edits/testEdits.js';
import { selectTestById } from '../../Store/tests.js';
import TestFacts from './TestFacts.jsx';
import TestNotes from './TestNotes.jsx';
import TestNotices from './TestNotices.jsx';

export default function TestDetailScreen({ navigation, route }) {
  const { testId, justSaved, rescanned, differingScan } = route.params;
  const { t } = useTranslation('testDetail');
  const dispatch = useDispatch();
  const format = useFormat();
  const offerUndo = useUndoToast();
  // A deleted test stays on show while its screen slides away.
  const [leaving, setLeaving] = useState(null);
  const test = useSelector(state => selectTestById(state, testId)) ?? leaving;
  const asset = useSelector(state => selectAssetById(state, test?.assetId));
  const member = useSelector(selectMember);
  const ownScan = test && scanFor(member, test);
  const edit =
    test && mayChangeTest(member, ownScan)
      ? () => navigation.navigate('EditTest', { testId: test.id })
      : undefined;
  useHeader({
    title: asset?.name ?? t('title'),
    subtitle:
      asset &&
      `${t('title')} · ${positionText(t, test, asset) ?? format.shortDay(effectiveTime(test))}`,
    action: edit && {
      icon: Pencil,
      label: t('capture:edit.title'),
      onPress: edit,
    },
  });

  // A technician deletes only their own scan of a code that others scanned too.
  const leavesOthers =
    test && scansOf(test).some(scan => !mayChangeTest(member, scan));
  const deleteWords = `delete.${leavesOthers ? 'scan' : 'test'}`;

  function remove() {
    setLeaving(test);
    return dispatch(deleteTest(test.id));
  }

  function leave() {
    navigation.goBack();
    offerUndo(t(`${deleteWords}.done`), () => dispatch(restoreTest(test.id)));
  }

  if (!test) {
    return (
      <Screen>
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('goneTitle')}
          hint={t('goneHint')}
        >
          <Button label={t('common:goBack')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen footer={<ReportActions testId={test.id} />}>
      <TestNotices
        test={test}
        asset={asset}
        justSaved={justSaved}
        rescanned={rescanned}
        differingScan={differingScan}
      />
      <TestResults test={test} asset={asset}>
        <TestFacts test={test} ownScan={ownScan} asset={asset} onEdit={edit} />
        <TestNotes test={test} />
      </TestResults>
      {edit && (
        <DeleteButton
          label={t('common:delete')}
          title={t(`${deleteWords}.title`)}
          body={t(`${deleteWords}.body`)}
          onConfirm={remove}
          onDeleted={leave}
        />
      )}
    </Screen>
  );
}
