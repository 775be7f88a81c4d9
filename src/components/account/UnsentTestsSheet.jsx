import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { discardUnsent, exportUnsent } from '../../Store/account/leftBehind.js';
import Button from '../ui/Button.jsx';
import Dialog from '../ui/Dialog.jsx';
import ErrorNotice from '../ui/ErrorNotice.jsx';
import { modalGone } from '../ui/modalGone.js';
import Notice from '../ui/Notice.jsx';
import Sheet from '../ui/Sheet.jsx';
import Text from '../ui/Text.jsx';

export default function UnsentTestsSheet({ left, onChanged, onClose }) {
  const { t } = useTranslation('membership');
  const { files, sharing } = useDevice();
  const dispatch = useDispatch();
  const [step, setStep] = useState('exporting');
  const [saved, setSaved] = useState(false);
  const facts = { count: left.tests.length, name: left.organizationName };

  const writeFile = () => dispatch(exportUnsent(left, t));
  const share = useAction(async () => sharing.shareFile(await writeFile()));
  const save = useAction(async () =>
    setSaved(await files.save(await writeFile())),
  );

  async function askToDiscard() {
    setStep(null);
    await modalGone();
    setStep('discarding');
  }

  return (
    <>
      <Sheet
        visible={step === 'exporting'}
        title={t('unsent.sheetTitle')}
        onClose={onClose}
      >
        <Text color="muted">{t('unsent.lead', facts)}</Text>
        <ErrorNotice error={share.error ?? save.error} />
        {saved && (
          <Notice role="status" tone="good" title={t('unsent.saved')} />
        )}
        <Button
          icon={Share2}
          label={t('unsent.share')}
          busy={share.busy}
          onPress={share.run}
        />
        <Button
          variant="secondary"
          icon={Download}
          label={t('unsent.save')}
          busy={save.busy}
          onPress={save.run}
        />
        <Button
          variant="dangerOutline"
          icon={Trash}
          label={t('unsent.discard')}
          onPress={askToDiscard}
        />
      </Sheet>
      <Dialog
        visible={step === 'discarding'}
        tone="bad"
        icon={Trash}
        title={t('unsent.discardTitle', facts)}
        body={t('unsent.discardBody')}
        confirmLabel={t('common:delete')}
        onConfirm={() => dispatch(discardUnsent(left)).then(onChanged)}
        onClose={onClose}
      />
    </>
  );
}
