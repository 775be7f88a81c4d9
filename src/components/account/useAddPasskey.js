import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext.jsx';
import { addPasskey } from '../../Store/account/passkeys.js';
import { useAction } from '../../hooks/useAction.js';

export function useAddPasskey(onAdded) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const toast = useToast();
  return useAction(async () => {
    if (await dispatch(addPasskey())) {
      await onAdded?.();
      toast({ message: t('passkeys.added') });
    }
  });
}
