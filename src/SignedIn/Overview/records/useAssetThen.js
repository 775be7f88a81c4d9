import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { standingsOver } from '../../../../rules/standing/standingThen.js';
import { kindIcon } from '../../../components/ui/icons.js';
import { selectIntervalDays } from '../../../Store/fleet.js';
import { selectTestsOfAsset } from '../../../Store/tests.js';

// An asset's standing at a span's end, and the props of a row that opens it.
export function useAssetThen(asset, span) {
  const navigation = useNavigation();
  const tests = useSelector(state => selectTestsOfAsset(state, asset.id));
  const intervalDays = useSelector(state =>
    selectIntervalDays(state, asset.id),
  );
  const standing = useMemo(
    () => standingsOver({ asset, tests, intervalDays })(span),
    [asset, tests, intervalDays, span],
  );
  const row = {
    icon: kindIcon(asset.kind),
    badges: [],
    onPress: () => navigation.navigate('AssetHistory', { assetId: asset.id }),
  };
  return { standing, row };
}
