import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chips from '../../../components/ui/Chips.jsx';
import List from '../../../components/ui/List.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import Text from '../../../components/ui/Text.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { PREVIEW_ROWS } from './previewRows.jsx';
import SharingNotices from './SharingNotices.jsx';

export default function ImportPreview({ plan, firstList, onKeepRow }) {
  const { t } = useTranslation('importing');
  const format = useFormat();
  const [chosen, setChosen] = useState(firstList);
  const lists = Object.keys(PREVIEW_ROWS).filter(each => plan[each].length > 0);
  const list = lists.includes(chosen) ? chosen : (lists[0] ?? 'added');
  const Row = PREVIEW_ROWS[list];
  const isIdle = !lists.includes('added') && !lists.includes('changed');

  const header = (
    <>
      {isIdle && (
        <Notice
          tone={lists.includes('unchanged') ? 'good' : 'warn'}
          title={t('preview.nothingNew')}
        />
      )}
      <SharingNotices plan={plan} />
      {lists.length > 1 && (
        <Chips
          label={t('preview.show')}
          options={lists.map(value => ({
            value,
            label: `${t(`lists.${value}`)} ${format.integer(plan[value].length)}`,
          }))}
          value={list}
          onChange={setChosen}
        />
      )}
      {lists.length > 0 && (
        <Text size="xs" color="muted">
          {t(`listHints.${list}`)}
        </Text>
      )}
    </>
  );

  return (
    <List
      data={plan[list]}
      keyExtractor={({ row }) => String(row)}
      renderItem={({ item }) => <Row item={item} onKeepRow={onKeepRow} />}
      header={header}
    />
  );
}
