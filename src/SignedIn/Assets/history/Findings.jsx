import Replace from 'lucide-react-native/icons/replace';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isFailure } from '../../../../rules/standing/findings.js';
import { declinableTestIds } from '../../../../rules/standing.js';
import FindingRows from '../../../components/results/FindingRows.jsx';
import Button from '../../../components/ui/Button.jsx';
import Text from '../../../components/ui/Text.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { useAssetChange } from './useAssetChange.js';

function Answers({ asset, standing, onFitNew }) {
  const { t } = useTranslation('history');
  const { tw } = useLook();
  const change = useAssetChange(asset);
  const testIds = declinableTestIds(standing);
  const declinedCount = testIds.filter(id =>
    asset.declinedTestIds?.includes(id),
  ).length;
  const isOfBattery = standing.findings.some(
    ({ type }) => type === 'watch' || isFailure(type),
  );
  const button = {
    variant: 'secondary',
    style: tw`min-h-12 min-w-[46%] shrink grow`,
  };
  return (
    <View style={tw`flex-row flex-wrap gap-2 p-3`}>
      {declinedCount > 0 && (
        <Text size="xs" color="muted" style={tw`w-full`}>
          {t('declined.meaning')}
        </Text>
      )}
      {isOfBattery && (
        <Button
          {...button}
          icon={Replace}
          label={t('rounds:fit.open')}
          onPress={onFitNew}
        />
      )}
      {declinedCount < testIds.length && (
        <Button
          {...button}
          label={t('standing:declined')}
          onPress={() => change({ declinedTestIds: testIds })}
        />
      )}
      {declinedCount > 0 && (
        <Button
          {...button}
          label={t('declined.undo')}
          onPress={() => change({ declinedTestIds: null })}
        />
      )}
    </View>
  );
}

// What an asset's page leads with. Another organization's asset may have tests that were not shared, so it is never due.
export default function Findings({ asset, standing, now, onFitNew }) {
  const withoutDue =
    asset.sharedBy || standing.archived || standing.visits.length === 0;
  return (
    <FindingRows
      asset={asset}
      standing={standing}
      now={now}
      withoutDue={withoutDue}
    >
      {!asset.sharedBy && declinableTestIds(standing).length > 0 && (
        <Answers asset={asset} standing={standing} onFitNew={onFitNew} />
      )}
    </FindingRows>
  );
}
