import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/ui/Button.jsx';
import ErrorNotice from '../../../components/ui/ErrorNotice.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { leftOutText } from './leftOut.js';

export default function VisitActions({ testId, toTest, followUp }) {
  const { t } = useTranslation('rounds');
  const { tw } = useLook();
  const navigation = useNavigation();
  const half = tw`min-w-[46%] shrink grow`;
  return (
    <>
      <ErrorNotice error={followUp.error} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {toTest.length > 0 && (
          <Button
            variant="secondary"
            label={leftOutText(t, 'test', toTest)}
            onPress={() => followUp.run(toTest.map(({ position }) => position))}
            style={half}
          />
        )}
        <Button
          icon={FileText}
          label={t('summary.report')}
          onPress={() =>
            navigation.navigate('ReportPreview', { visitOf: testId })
          }
          style={half}
        />
      </View>
    </>
  );
}
