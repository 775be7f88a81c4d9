import { useTranslation } from 'react-i18next';
import { SAMPLE_CODES } from '../../../rules/samples.js';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import Text from '../../components/ui/Text.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import SampleCard from './SampleCard.jsx';
import { useCodeDestination } from './useCodeDestination.js';

export default function SampleCodesScreen({ navigation }) {
  const { t } = useTranslation('capture');
  const destinationOf = useCodeDestination();
  const open = code => navigation.navigate(...destinationOf(code));
  useHeader({ title: t('samples.title') });
  return (
    <Screen scroll={false}>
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
