import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Folder from 'lucide-react-native/icons/folder';
import FolderCog from 'lucide-react-native/icons/folder-cog';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Folders from 'lucide-react-native/icons/folders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useLook } from '../../context/LookContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { chooseGroup, selectGroups } from '../../Store/groups.js';
import Button from '../ui/Button.jsx';
import ErrorNotice from '../ui/ErrorNotice.jsx';
import PickerSheet from '../ui/PickerSheet.jsx';
import Text from '../ui/Text.jsx';
import Touchable from '../ui/Touchable.jsx';
import { useChosenGroup } from './useChosenGroup.js';

function ChooserSheet({ onClose, ...props }) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const groups = useSelector(selectGroups);
  const next = groups.length
    ? { icon: FolderCog, label: t('manage'), route: 'Groups' }
    : { icon: FolderPlus, label: t('form.addTitle'), route: 'EditGroup' };
  return (
    <PickerSheet
      visible
      title={t('choose')}
      options={[
        {
          value: null,
          title: t('all'),
          subtitle: groups.length ? null : t('emptyHint'),
          icon: Folders,
          tone: 'neutral',
        },
        ...groups.map(({ id, name }) => ({
          value: id,
          title: name,
          icon: Folder,
        })),
      ]}
      footer={
        <Button
          variant="secondary"
          icon={next.icon}
          label={next.label}
          onPress={() => {
            onClose();
            navigation.navigate(next.route);
          }}
        />
      }
      onClose={onClose}
      {...props}
    />
  );
}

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
        <ChooserSheet
          value={group?.id ?? null}
          onPick={choose.run}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
