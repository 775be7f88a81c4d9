import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Chip from '../../../components/ui/Chip.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { selectGroups } from '../../../Store/groups.js';

const MOST_CHIPS = 8;

// With many groups it shows the chosen ones, and a chip that searches the rest.
export default function GroupChips({ choice, onMore, onNew }) {
  const { t } = useTranslation('sharing');
  const { tw } = useLook();
  const groups = useSelector(selectGroups);
  // So that a chip stays in place when it is unticked.
  const [firstIds] = useState(choice.groupIds);
  const hasMany = groups.length > MOST_CHIPS;
  const keptIds = new Set([...firstIds, ...choice.groupIds]);
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {groups
        .filter(({ id }) => !hasMany || keptIds.has(id))
        .map(({ id, name }) => {
          const chosen = choice.groupIds.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              icon={chosen && Check}
              chosen={chosen}
              onPress={() => choice.toggleGroup(id)}
            />
          );
        })}
      {hasMany && (
        <Chip
          role="button"
          icon={Search}
          label={t('choice.moreChip', { total: groups.length })}
          onPress={onMore}
        />
      )}
      <Chip
        role="button"
        icon={Plus}
        label={t(groups.length > 0 ? 'choice.newChip' : 'groups:form.addTitle')}
        aria-label={t('groups:form.addTitle')}
        onPress={onNew}
      />
    </View>
  );
}
