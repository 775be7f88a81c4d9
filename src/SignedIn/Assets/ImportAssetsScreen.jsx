import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { importAssets, previewImport } from '../../Store/csvFiles.js';
import ImportIntro from './import/ImportIntro.jsx';
import ImportPreview from './import/ImportPreview.jsx';

export default function ImportAssetsScreen({ navigation }) {
  const { t } = useTranslation('csv');
  const dispatch = useDispatch();
  const toast = useToast();
  const [{ preview, turn }, setChosen] = useState({ preview: null, turn: 0 });
  useHeader({ title: t('import.title') });

  const confirm = useAction(async () => {
    const count = await dispatch(importAssets(preview));
    toast({ message: t('import.done', { count }) });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  const choose = useAction(async () => {
    confirm.clearError();
    try {
      const next = await dispatch(previewImport());
      if (next) {
        setChosen({ preview: next, turn: turn + 1 });
      }
    } catch (error) {
      // The earlier file's rows must not pass for this one's.
      setChosen({ preview: null, turn });
      throw error;
    }
  });

  const newCount = preview?.added.length ?? 0;
  const footer = (
    <>
      <ErrorNotice error={choose.error ?? confirm.error} />
      {newCount > 0 && !choose.busy ? (
        <Button
          label={t('import.confirm', { count: newCount })}
          busy={confirm.busy}
          onPress={confirm.run}
        />
      ) : (
        <Button
          icon={FileUp}
          label={t(preview ? 'import.chooseAnother' : 'import.choose')}
          busy={choose.busy}
          onPress={choose.run}
        />
      )}
    </>
  );

  return (
    <Screen scroll={!preview} footer={footer}>
      {preview ? (
        <ImportPreview
          key={turn}
          preview={preview}
          onChooseAnother={newCount > 0 && !confirm.busy && choose.run}
        />
      ) : (
        <ImportIntro />
      )}
    </Screen>
  );
}
