import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useLook } from '../../context/LookContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { chooseGroup } from '../../Store/groups.js';
import ErrorNotice from '../ui/ErrorNotice.jsx';
import Text from '../ui/Text.jsx';
import Touchable from '../ui/Touchable.jsx';
import GroupSheet from './GroupSheet.jsx';
import { useChosenGroup } from './useChosenGroup.js';

// Names the group that narrows the lists, and chooses another.
export default function GroupChooser({ style, buttonStyle }) {
  const { t } = useTranslation('groups');
  const { tw, colors } = useLook();
  const dispatch = useDispatch();
  const group = useChosenGroup();
  const [choosing, setChoosing] = useState(false);
  const choose = useAction(id => dispatch(chooseGroup(id)));
  const name = group?.name ?? t('all');
  return (
    <View style={style}>
      <Touchable
        aria-label={t('chosen', { name })}
        onPress={() => setChoosing(true)}
        style={[
          tw`min-h-12 max-w-full flex-row items-center gap-1 self-start pr-2`,
          buttonStyle,
        ]}
      >
        <Text
          weight="semibold"
          color="link"
          numberOfLines={1}
          style={tw`shrink`}
        >
          {name}
        </Text>
        <ChevronDown size={16} color={colors.link} style={tw`shrink-0`} />
      </Touchable>
      <ErrorNotice error={choose.error} />
      {choosing && (
        <GroupSheet
          value={group?.id ?? null}
          onPick={choose.run}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
