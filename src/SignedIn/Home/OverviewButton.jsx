import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { periodAround } from '../../../rules/overview/periods.js';
import IconButton from '../../components/ui/IconButton.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { selectChosenGroupId } from '../../Store/groups.js';

export default function OverviewButton() {
  const { t } = useTranslation('overview');
  const { tw } = useLook();
  const navigation = useNavigation();
  const groupId = useSelector(selectChosenGroupId);
  return (
    <IconButton
      icon={ChartColumn}
      label={t('title')}
      style={tw`-mx-2`}
      onPress={() =>
        navigation.navigate('Overview', {
          groupId,
          period: periodAround(Date.now(), 'month'),
        })
      }
    />
  );
}
