import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useLook } from '../../context/LookContext.jsx';
import { selectNeedsFleetTools } from '../../Store/fleetTools.js';
import { selectGroupById } from '../../Store/groups.js';
import Text from '../ui/Text.jsx';
import Touchable from '../ui/Touchable.jsx';
import GroupPicker from './GroupPicker.jsx';

// `value` is a group's id, or null. `leftIds` are GroupPicker's. Children go under the choice.
export default function GroupField({ value, leftIds, onChange, children }) {
  const { t } = useTranslation('groups');
  const { tw, colors } = useLook();
  const isOffered = useSelector(selectNeedsFleetTools);
  const group = useSelector(state => selectGroupById(state, value));
  const [picking, setPicking] = useState(false);
  if (!isOffered) {
    return null;
  }
  const name = group?.name ?? t('none');
  return (
    <View style={tw`gap-1.5`}>
      <Text weight="semibold">{t('group')}</Text>
      <Touchable
        aria-label={t('chosen', { name })}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
        style={tw`min-h-12 flex-row items-center gap-2 rounded-xl border border-edge bg-card p-3`}
      >
        <Text size="md" color={group ? 'ink' : 'muted'} style={tw`flex-1`}>
          {name}
        </Text>
        <ChevronDown size={22} color={colors.link} />
      </Touchable>
      {children}
      <GroupPicker
        visible={picking}
        value={group?.id ?? null}
        leftIds={leftIds}
        onPick={onChange}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}
