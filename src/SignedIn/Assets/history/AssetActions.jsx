import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTestAction } from '../../../components/rounds/useTestAction.js';
import Button from '../../../components/ui/Button.jsx';
import { useLook } from '../../../context/LookContext.jsx';

const TEST_WORDS = { 1: 'testOne', 2: 'testBoth' };

export default function AssetActions({ asset, hasResults }) {
  const { t } = useTranslation('history');
  const { tw } = useLook();
  const navigation = useNavigation();
  const { id: assetId, batteryCount } = asset;
  const { resumes, start } = useTestAction(asset);
  const word = resumes ? 'resume' : (TEST_WORDS[batteryCount] ?? 'testAll');

  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {!asset.sharedBy && (
        <Button
          icon={ScanLine}
          label={t(word)}
          onPress={start}
          style={tw`min-w-[48%] shrink grow`}
        />
      )}
      {hasResults && (
        <Button
          variant="secondary"
          icon={FileText}
          label={t('report')}
          onPress={() => navigation.navigate('ReportPreview', { assetId })}
          style={tw`shrink grow`}
        />
      )}
    </View>
  );
}
