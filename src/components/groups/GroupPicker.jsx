import Folder from 'lucide-react-native/icons/folder';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { foldText } from '../../../rules/search.js';
import { useAction } from '../../hooks/useAction.js';
import { saveGroup } from '../../Store/edits/groupEdits.js';
import { selectGroups } from '../../Store/groups.js';
import { useAudience } from '../connections/useAudience.js';
import ErrorNotice from '../ui/ErrorNotice.jsx';
import PickerSheet from '../ui/PickerSheet.jsx';
import { groupsNamedLike } from './groupsNamedLike.js';

const NEW_GROUP = 'new';

// Picks a group for assets, or makes one from the search text. `onPick` gets its id, or null for none.
// `leftIds` are the groups that the assets are in, and empty for a new asset.
export default function GroupPicker({ leftIds = [], onPick, ...props }) {
  const { t } = useTranslation('groups');
  const dispatch = useDispatch();
  const groups = useSelector(selectGroups);
  const audience = useAudience();
  const pick = useAction(async (value, name) =>
    onPick(
      value === NEW_GROUP ? (await dispatch(saveGroup({ name }))).id : value,
    ),
  );

  function optionFor({ id, name }) {
    const option = {
      value: id,
      title: name,
      icon: Folder,
      subtitle: audience.text(id),
    };
    return audience.isClosed(id) && leftIds.some(leftId => leftId !== id)
      ? {
          ...option,
          icon: Lock,
          tone: 'neutral',
          subtitle: `${option.subtitle}\n${t('sharing:adminMoves')}`,
          disabled: true,
        }
      : option;
  }

  function optionsFor(text) {
    const found = groupsNamedLike(text, groups);
    const isNew = !found.some(({ name }) => foldText(name) === foldText(text));
    return [
      !text && {
        value: null,
        title: t('none'),
        icon: FolderMinus,
        tone: 'neutral',
      },
      ...found.map(optionFor),
      text &&
        isNew && {
          value: NEW_GROUP,
          title: t('make', { name: text }),
          icon: FolderPlus,
        },
    ].filter(Boolean);
  }

  return (
    <>
      <ErrorNotice error={pick.error} />
      <PickerSheet
        title={t('choose')}
        searchPlaceholder={t('searchOrName')}
        options={optionsFor}
        onPick={pick.run}
        {...props}
      />
    </>
  );
}
