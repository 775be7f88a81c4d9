import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/ui/Card.jsx';
import Chips from '../../../components/ui/Chips.jsx';
import IconButton from '../../../components/ui/IconButton.jsx';
import List from '../../../components/ui/List.jsx';
import MenuRow from '../../../components/ui/MenuRow.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import ProblemRow from './ProblemRow.jsx';
import ReadRow from './ReadRow.jsx';

const GROUPS = ['problems', 'added', 'known'];

export default function ImportPreview({ preview, onChooseAnother }) {
  const { t } = useTranslation('csv');
  const format = useFormat();
  const { fileName, added, known, problems, unreadHeadings } = preview;
  const groups = GROUPS.filter(each => preview[each].length > 0);
  const [group, setGroup] = useState(groups[0]);

  const header = (
    <>
      <Card flush>
        <MenuRow
          icon={FileSpreadsheet}
          title={fileName}
          subtitle={t('import.rowCount', {
            count: added.length + known.length + problems.length,
          })}
          trailing={
            onChooseAnother && (
              <IconButton
                icon={FolderOpen}
                color="link"
                label={t('import.chooseAnother')}
                onPress={onChooseAnother}
              />
            )
          }
        />
      </Card>
      {problems.length > 0 && (
        <Notice
          title={t('import.problemsTitle', { count: problems.length })}
          body={t('import.problemsBody')}
        />
      )}
      {added.length + problems.length === 0 && (
        <Notice
          tone="good"
          title={t('import.nothingNewTitle')}
          body={t('import.nothingNewBody')}
        />
      )}
      {added.length > 0 && unreadHeadings.length > 0 && (
        <Notice
          tone="neutral"
          title={t('import.unread', { count: unreadHeadings.length })}
          body={unreadHeadings.join(', ')}
        />
      )}
      {groups.length > 1 && (
        <Chips
          scroll
          label={t('import.show')}
          options={groups.map(value => ({
            value,
            label: `${t(`import.groups.${value}`)} ${format.integer(preview[value].length)}`,
          }))}
          value={group}
          onChange={setGroup}
        />
      )}
    </>
  );

  return (
    <List
      data={preview[group]}
      keyExtractor={({ row }) => String(row)}
      renderItem={({ item }) =>
        group === 'problems' ? (
          <ProblemRow problem={item} />
        ) : (
          <ReadRow entry={item} isNew={group === 'added'} />
        )
      }
      header={header}
    />
  );
}
