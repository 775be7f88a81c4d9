import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLook } from '../../context/LookContext.jsx';
import Button from './Button.jsx';
import Dialog from './Dialog.jsx';
import { modalGone } from './modalGone.js';

// The button at a form's foot, and its question. `onDeleted` is called once that has closed, so it may leave the screen.
export default function DeleteButton({
  label,
  title,
  body,
  onConfirm,
  onDeleted,
}) {
  const { t } = useTranslation();
  const { tw } = useLook();
  const [asking, setAsking] = useState(false);

  async function confirm() {
    await onConfirm();
    setAsking(false);
    await modalGone();
    onDeleted?.();
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        icon={Trash}
        label={label}
        onPress={() => setAsking(true)}
        style={tw`mt-3`}
      />
      <Dialog
        visible={asking}
        tone="bad"
        icon={Trash}
        title={title}
        body={body}
        confirmLabel={t('delete')}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
