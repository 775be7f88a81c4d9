import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { readAssetLabel } from '../../../rules/codes/assetLabel.js';
import { readTesterCode } from '../../../rules/testerCode.js';
import { useDevice } from '../../context/DeviceContext.jsx';
import { selectLabelled } from '../../Store/labels.js';

// Lets the New test camera read asset labels. It wraps what useTesterScan gives.
// A label starts its asset's round, or with one battery attaches it as the route's `assetId`.
export function useLabelScan(scan) {
  const { t } = useTranslation('labels');
  const { haptics } = useDevice();
  const navigation = useNavigation();
  const attachedId = useRoute().params?.assetId;
  const store = useStore();
  const leaving = useRef(false);

  function follow(labelId, { lasting }) {
    const { asset, problem } = selectLabelled(store.getState(), labelId);
    if (!asset) {
      scan.showStatus({
        tone: 'warn',
        text: t(`scan.${problem}.title`),
        detail: t(`scan.${problem}.detail`),
        lasting,
      });
      return;
    }
    if (asset.batteryCount > 1 && asset.id !== attachedId) {
      leaving.current = true;
      haptics.confirm();
      navigation.replace('Round', { assetId: asset.id });
      return;
    }
    if (asset.id !== attachedId) {
      haptics.confirm();
      navigation.replaceParams({ assetId: asset.id });
    }
    scan.showStatus({
      tone: 'info',
      text: asset.name,
      detail: t('scan.nowTheTester'),
    });
  }

  function onCodes(codes, options = {}) {
    if (leaving.current) {
      return;
    }
    const labelIds = new Set(codes.map(({ text }) => readAssetLabel(text)));
    labelIds.delete(null);
    const [labelId] = labelIds;
    const namesAsset =
      labelIds.size === 1 && selectLabelled(store.getState(), labelId).asset;
    // Beside a tester's code, a label only says whose it is where nothing else has.
    const yields =
      codes.some(({ text }) => readTesterCode(text).ok) &&
      (attachedId || !namesAsset);
    if (!labelId || yields) {
      scan.onCodes(codes, options);
    } else if (labelIds.size > 1) {
      scan.showStatus({ tone: 'warn', text: t('scan.several') });
    } else {
      follow(labelId, options);
    }
  }

  return { ...scan, onCodes };
}
