import { useDispatch } from 'react-redux';
import { useErrorToast } from '../../../components/ui/useErrorToast.js';
import { saveAsset } from '../../../Store/edits/assetEdits.js';

// Gives change(fields), for a one-tap change whose result, and way back, show on the page.
export function useAssetChange({ id }) {
  const dispatch = useDispatch();
  const showError = useErrorToast();
  return fields => dispatch(saveAsset({ id, ...fields })).catch(showError);
}
