import { useTranslation } from 'react-i18next';
import Dialog from './Dialog.jsx';

export default function DiscardDialog({ guard, title, body }) {
  const { t } = useTranslation();
  return (
    <Dialog
      visible={guard.asking}
      tone="bad"
      title={title ?? t('discard.title')}
      body={body ?? t('discard.body')}
      cancelLabel={t('discard.stay')}
      confirmLabel={t('discard.leave')}
      onConfirm={guard.leave}
      onClose={guard.stay}
    />
  );
}
