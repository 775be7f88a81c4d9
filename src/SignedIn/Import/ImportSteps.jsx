import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../../../rules/words/dotted.js';
import Button from '../../components/ui/Button.jsx';
import DiscardDialog from '../../components/ui/DiscardDialog.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import ProgressBar from '../../components/ui/ProgressBar.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useLeaveGuard } from '../../components/ui/useLeaveGuard.js';
import MatchColumns from './matching/MatchColumns.jsx';
import ImportPreview from './preview/ImportPreview.jsx';
import { useImportChoices } from './useImportChoices.js';
import { useImportPlan } from './useImportPlan.js';
import { useImportSaving } from './useImportSaving.js';

// From an open file to saved assets: Match columns, and then the preview.
export default function ImportSteps({ file, choose }) {
  const { t } = useTranslation('importing');
  const navigation = useNavigation();
  const choices = useImportChoices(file.table);
  const planning = useImportPlan(choices);
  // Null on Match columns, and else {list}, the one that the preview opens on.
  const [preview, setPreview] = useState(null);
  const { plan } = planning;
  const { sheet, rows } = choices.table;
  const count = plan ? plan.added.length + plan.changed.length : 0;
  const open = plan?.questions.filter(({ answer }) => answer === null).length;

  // The Assets tab tells of the import, and offers Undo.
  function showAssets() {
    guard.release();
    navigation.popTo('Tabs', {
      screen: 'AssetsTab',
      params: { screen: 'Assets', pop: true },
    });
  }
  const saving = useImportSaving({
    file,
    choices,
    planning,
    onSaved: showAssets,
  });
  // Keeping a row can raise a new question, which leads back a step.
  const isPreview = Boolean(preview && plan) && open === 0;
  if (preview && open > 0) {
    setPreview(null);
  }
  const guard = useLeaveGuard(isPreview || Boolean(choices.isEdited), {
    onBack: isPreview && (() => saving.busy || setPreview(null)),
  });

  useHeader({
    title: t(isPreview ? 'preview.title' : 'match.title'),
    subtitle: dotted([
      file.name,
      sheet.name,
      t('rowCount', { count: rows.length }),
    ]),
  });

  function mainButton() {
    if (isPreview) {
      return count > 0
        ? { label: t('confirm', { count }), onPress: saving.run }
        : { label: t('common:done'), onPress: showAssets };
    }
    return open > 0
      ? { label: t('match.answerFirst', { count: open }), disabled: true }
      : {
          label: t(count > 0 ? 'match.preview' : 'preview.title', { count }),
          disabled: !plan,
          onPress: () => setPreview({}),
        };
  }

  const progress = saving.progress ?? planning.progress;
  const footer = (
    <>
      <ErrorNotice error={saving.error ?? planning.error ?? choose.error} />
      {(saving.progress !== null || planning.progress > 0) && (
        <ProgressBar
          progress={progress}
          label={t(saving.busy ? 'saving' : 'reading')}
        />
      )}
      <Button busy={saving.busy || progress !== null} {...mainButton()} />
    </>
  );

  return (
    <Screen scroll={false} footer={footer}>
      {isPreview ? (
        <ImportPreview
          plan={plan}
          firstList={preview.list}
          onKeepRow={row => saving.busy || choices.keepRow(row)}
        />
      ) : (
        <MatchColumns
          file={file}
          choices={choices}
          plan={plan}
          onChooseFile={choose.run}
          onPreview={open === 0 ? list => setPreview({ list }) : null}
        />
      )}
      {saving.dialog}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
