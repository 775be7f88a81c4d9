import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/ui/Button.jsx';
import ErrorNotice from '../../../components/ui/ErrorNotice.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { useAction } from '../../../hooks/useAction.js';
import { endRound, selectHasOpenRound } from '../../../Store/rounds.js';

const TEST_WORDS = { 1: 'testOne', 2: 'testBoth' };

export default function AssetActions({ asset, hasResults }) {
  const { t } = useTranslation('fleet');
  const { tw } = useLook();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { id: assetId, batteryCount } = asset;
  const resumes = useSelector(state => selectHasOpenRound(state, assetId));
  const word = resumes ? 'resume' : (TEST_WORDS[batteryCount] ?? 'testAll');

  const start = useAction(async () => {
    if (word === 'testOne') {
      navigation.navigate('Capture', { assetId });
      return;
    }
    // A round that was left with only skips must not start this one part-way.
    if (!resumes) {
      await dispatch(endRound(assetId));
    }
    navigation.navigate('Round', { assetId });
  });

  return (
    <>
      <ErrorNotice error={start.error} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {!asset.sharedBy && (
          <Button
            icon={ScanLine}
            label={t(`history.${word}`)}
            onPress={start.run}
            style={tw`min-w-[48%] shrink grow`}
          />
        )}
        {hasResults && (
          <Button
            variant="secondary"
            icon={FileText}
            label={t('history.report')}
            onPress={() => navigation.navigate('ReportPreview', { assetId })}
            style={tw`shrink grow`}
          />
        )}
      </View>
    </>
  );
}
