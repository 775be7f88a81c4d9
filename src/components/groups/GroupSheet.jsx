import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import FolderCog from 'lucide-react-native/icons/folder-cog';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Folders from 'lucide-react-native/icons/folders';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectGroups } from '../../Store/groups.js';
import Button from '../ui/Button.jsx';
import PickerSheet from '../ui/PickerSheet.jsx';

// Picks one group, or null for all.
export default function GroupSheet({ onClose, ...props }) {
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
