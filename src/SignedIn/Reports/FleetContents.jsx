import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chips from '../../components/ui/Chips.jsx';
import { useLook } from '../../context/LookContext.jsx';
import Pinned from '../../context/PinnedContext.jsx';
import { CONTENTS } from '../../report/fleet/contents.js';

// Chooses how much a fleet report holds.
export default function FleetContents({ fleet }) {
  const { t } = useTranslation('fleetReport');
  const { tw } = useLook();
  const navigation = useNavigation();
  return (
    <View style={tw`bg-card px-4 pb-2`}>
      <Pinned>
        <Chips
          scroll
          label={t('contents.label')}
          options={CONTENTS.map(value => ({
            value,
            label: t(`contents.${value}`),
          }))}
          value={fleet.contents}
          onChange={contents =>
            navigation.setParams({ fleet: { ...fleet, contents } })
          }
        />
      </Pinned>
    </View>
  );
}
