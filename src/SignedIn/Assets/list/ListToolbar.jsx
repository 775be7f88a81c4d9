import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import GroupChooser from '../../../components/groups/GroupChooser.jsx';
import Text from '../../../components/ui/Text.jsx';
import Touchable from '../../../components/ui/Touchable.jsx';
import { useLook } from '../../../context/LookContext.jsx';

// The line over a fleet's list: its group, how many assets it shows, and an `action` of {label, onPress} on them.
export default function ListToolbar({ count, action }) {
  const { t } = useTranslation('assetList');
  const { tw } = useLook();
  return (
    <View style={tw`-my-2.5 flex-row flex-wrap items-center`}>
      <GroupChooser style={tw`max-w-full`} />
      <Text color="muted" style={tw`grow`}>
        {t('count', { count })}
      </Text>
      {count > 0 && (
        <Touchable
          onPress={() => action.onPress()}
          style={tw`min-h-12 min-w-12 justify-center pl-2`}
        >
          <Text weight="semibold" color="link" style={tw`text-right`}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
