import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useAnnouncement } from './useAnnouncement.js';
import IconButton from './IconButton.jsx';

const CONFIRM_MS = 2000;

// `what` names the text, as in "Copy VIN". It confirms in place, because a sheet would hide a toast.
export default function CopyButton({ text, what, color = 'link', style }) {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const [copied, setCopied] = useState(false);
  useAnnouncement(copied && t('copied'));

  useEffect(() => {
    if (copied) {
      const timer = setTimeout(() => setCopied(false), CONFIRM_MS);
      return () => clearTimeout(timer);
    }
  }, [copied]);

  return (
    <IconButton
      icon={copied ? Check : Copy}
      color={color}
      label={copied ? t('copied') : t('copy', { what })}
      style={style}
      onPress={() => {
        clipboard.copy(text);
        setCopied(true);
      }}
    />
  );
}
