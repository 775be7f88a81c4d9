import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { mayChangeTest } from '../../../rules/accounts/roles.js';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import Dialog from '../../components/ui/Dialog.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import { modalGone } from '../../components/ui/modalGone.js';
import ReportActions from '../../components/reports/ReportActions.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import TestResults from '../../components/results/TestResults.jsx';
import Text from '../../components/ui/Text.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useErrorText } from '../../components/ui/useErrorText.js';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { selectAssetById } from '../../Store/assets.js';
import { selectMember } from '../../Store/session.js';
import { deleteTest, UNDO_MS, undoDelete } from '../../Store/testEdits.js';
import { selectTestById } from '../../Store/tests.js';
import TestFacts from './TestFacts.jsx';
import TestNotices from './TestNotices.jsx';

export default function TestDetailScreen({ navigation, route }) {
  const { testId, rescanned, differingScan } = route.params;
  const { t } = useTranslation('capture');
  const dispatch = useDispatch();
  const toast = useToast();
  const errorText = useErrorText();
  const [deleting, setDeleting] = useState(false);
  // A deleted test stays on show while its screen slides away.
  const [leaving, setLeaving] = useState(null);
  const test = useSelector(state => selectTestById(state, testId)) ?? leaving;
  const asset = useSelector(state => selectAssetById(state, test?.assetId));
  const member = useSelector(selectMember);
  const edit =
    test && mayChangeTest(member, test)
      ? () => navigation.navigate('EditTest', { testId: test.id })
      : undefined;
  useHeader({
    title: t('detail.title'),
    action: edit && { icon: Pencil, label: t('edit.title'), onPress: edit },
  });

  function undo() {
    dispatch(undoDelete(test.id)).catch(error =>
      toast({ tone: 'bad', message: errorText(error) }),
    );
  }

  async function remove() {
    setLeaving(test);
    await dispatch(deleteTest(test.id));
    setDeleting(false);
    await modalGone();
    navigation.goBack();
    toast({
      tone: 'neutral',
      message: t('detail.deleted'),
      durationMs: UNDO_MS,
      action: { label: t('common:undo'), onPress: undo },
    });
  }

  if (!test) {
    return (
      <Screen>
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('detail.goneTitle')}
          hint={t('detail.goneHint')}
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
        rescanned={rescanned}
        differingScan={differingScan}
      />
      <TestResults test={test} assetKind={asset?.kind}>
        <TestFacts test={test} asset={asset} onEdit={edit} />
      </TestResults>
      {test.notes ? (
        <Card>
          <SectionTitle>{t('notes.label')}</SectionTitle>
          <Text selectable>{test.notes}</Text>
        </Card>
      ) : null}
      {edit && (
        <Button
          variant="dangerOutline"
          icon={Trash}
          label={t('common:delete')}
          onPress={() => setDeleting(true)}
        />
      )}
      <Dialog
        visible={deleting}
        tone="bad"
        icon={Trash}
        title={t('detail.deleteTitle')}
        body={t('detail.deleteBody')}
        confirmLabel={t('common:delete')}
        onConfirm={remove}
        onClose={() => setDeleting(false)}
      />
    </Screen>
  );
}
