import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import GroupChooser from '../../../components/groups/GroupChooser.jsx';
import Text from '../../../components/ui/Text.jsx';
import Touchable from '../../../components/ui/Touchable.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useLook } from '../../../context/LookContext.jsx';

// The line over a fleet's list: its group, how many assets it shows, and an `action` of {label, onPress} on them.
export default function ListToolbar({ count, action }) {
  const { t } = useTranslation('assetList');
  const { tw, narrow, cramped } = useLook();
  const format = useFormat();
  return (
    <View
      style={tw`-my-2.5 flex-row items-center ${cramped ? 'flex-wrap' : ''}`}
    >
      <GroupChooser style={tw`shrink`} />
      <Text color="muted" style={tw`shrink-0 grow pr-2`}>
        {narrow ? format.integer(count) : t('count', { count })}
      </Text>
      {count > 0 && (
        <Touchable
          onPress={() => action.onPress()}
          style={tw`min-h-12 min-w-12 justify-center`}
        >
          <Text weight="semibold" color="link" style={tw`text-right`}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
