import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAudience } from '../../../components/connections/useAudience.js';
import { groupsNamedLike } from '../../../components/groups/groupsNamedLike.js';
import Button from '../../../components/ui/Button.jsx';
import { tickBox } from '../../../components/ui/tickBox.jsx';
import { selectGroups } from '../../../Store/groups.js';
import SheetList from './SheetList.jsx';

export default function GroupTicks({ choice, onDone }) {
  const { t } = useTranslation('sharing');
  const audience = useAudience();
  const groups = useSelector(selectGroups);
  const [query, setQuery] = useState('');
  return (
    <SheetList
      items={groupsNamedLike(query, groups)}
      rowOf={({ id, name }) => ({
        title: name,
        detail: audience.text(id),
        ...tickBox(choice.groupIds.includes(id), () => choice.toggleGroup(id)),
      })}
      query={query}
      onSearch={setQuery}
    >
      <Button label={t('choice.done')} onPress={onDone} />
    </SheetList>
  );
}
