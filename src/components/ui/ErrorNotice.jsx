import { useTranslation } from 'react-i18next';
import { useErrorText } from './useErrorText.js';
import Notice from './Notice.jsx';

// Renders nothing while there is no error.
export default function ErrorNotice({ error, onRetry }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const sentence = error ? errorText(error) : null;
  return (
    sentence && (
      <Notice
        role="alert"
        tone="bad"
        title={sentence}
        action={onRetry && { label: t('retry'), onPress: onRetry }}
      />
    )
  );
}
