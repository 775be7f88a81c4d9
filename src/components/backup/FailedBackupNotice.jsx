import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction.js';
import { useErrorText } from '../ui/useErrorText.js';
import { retryFailed } from '../../Store/syncStatus.js';
import Notice from '../ui/Notice.jsx';

// Puts the error code `failure` in words, with Retry. Other props go to the Notice.
export default function FailedBackupNotice({ failure, ...notice }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const errorText = useErrorText();
  const retry = useAction(() => dispatch(retryFailed()));
  return (
    <Notice
      tone="bad"
      icon={CloudAlert}
      body={errorText(retry.error ?? { code: failure })}
      action={{ label: t('retry'), busy: retry.busy, onPress: retry.run }}
      {...notice}
    />
  );
}
