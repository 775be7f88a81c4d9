import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SAMPLE_CODES } from '../../../rules/samples.js';
import Button from '../../components/ui/Button.jsx';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import Text from '../../components/ui/Text.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { selectMember } from '../../Store/account/session.js';
import SampleCard from './SampleCard.jsx';
import { useCodeDestination } from './useCodeDestination.js';

export default function SampleCodesScreen({ navigation }) {
  const { t } = useTranslation('capture');
  const member = useSelector(selectMember);
  const destinationOf = useCodeDestination();
  const open = code => navigation.navigate(...destinationOf(code));
  useHeader({ title: t('samples.title') });
  // Signed out, this is the only way to the camera.
  const footer = !member && (
    <Button
      icon={ScanLine}
      label={t('firstSteps:trial.scan')}
      onPress={() => navigation.navigate('Capture')}
    />
  );
  return (
    <Screen scroll={false} footer={footer}>
      <List
        cards
        data={SAMPLE_CODES}
        keyExtractor={sample => sample.name}
        renderItem={({ item }) => <SampleCard sample={item} onRead={open} />}
        header={<Text color="muted">{t('samples.lead')}</Text>}
      />
    </Screen>
  );
}
