import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { readAssetLabel } from '../../../rules/codes/assetLabel.js';
import { selectLabelled } from '../../Store/labels.js';

// For a camera that is already testing `asset`: a label in view is not a tester's code that failed to read.
// `scan` is from useTesterScan. Gives the camera's `onCodes`.
export function useLabelHints(scan, asset) {
  const { t } = useTranslation('labels');
  const store = useStore();
  const isOurs = ({ text }) =>
    selectLabelled(store.getState(), readAssetLabel(text)).asset?.id ===
    asset.id;

  return codes => {
    const others = codes.filter(({ text }) => !readAssetLabel(text));
    if (others.length > 0 || codes.length === 0) {
      scan.onCodes(others);
    } else if (codes.some(isOurs)) {
      scan.showStatus({ text: t('scan.nowTheTester') });
    } else {
      scan.showStatus({
        tone: 'warn',
        text: t('scan.ofAnother'),
        detail: t('scan.testing', { name: asset.name }),
      });
    }
  };
}
