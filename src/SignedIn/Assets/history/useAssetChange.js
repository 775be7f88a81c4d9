import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useErrorText } from '../../../components/ui/useErrorText.js';
import { useToast } from '../../../context/ToastContext.jsx';
import { saveAsset } from '../../../Store/assetEdits.js';

// Gives change(fields, {message, undo}), for a one-tap change to an asset. `undo` holds the fields that take it back.
export function useAssetChange({ id }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const errorText = useErrorText();

  return async function change(fields, { message, undo } = {}) {
    try {
      await dispatch(saveAsset({ id, ...fields }));
    } catch (error) {
      toast({ tone: 'bad', message: errorText(error) });
      return;
    }
    if (message) {
      const action = { label: t('undo'), onPress: () => change(undo) };
      toast({ tone: 'neutral', message, action });
    }
  };
}
