import { useDispatch } from 'react-redux';
import { useErrorText } from '../../../components/ui/useErrorText.js';
import { useToast } from '../../../context/ToastContext.jsx';
import { saveAsset } from '../../../Store/assetEdits.js';

// Gives change(fields), for a one-tap change whose result, and way back, show on the page.
export function useAssetChange({ id }) {
  const dispatch = useDispatch();
  const toast = useToast();
  const errorText = useErrorText();
  return fields =>
    dispatch(saveAsset({ id, ...fields })).catch(error =>
      toast({ tone: 'bad', message: errorText(error) }),
    );
}
