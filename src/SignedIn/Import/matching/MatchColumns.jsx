import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import List from '../../../components/ui/List.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import RecordRow from '../../../components/ui/RecordRow.jsx';
import SectionTitle from '../../../components/ui/SectionTitle.jsx';
import StatTile from '../../../components/ui/StatTile.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import {
  COLUMN_FIELDS,
  NAMING_FIELDS,
} from '../../../spreadsheet/import/cellReaders.js';
import ColumnRow from './ColumnRow.jsx';
import QuestionRow from './QuestionRow.jsx';
import SourceRows from './SourceRows.jsx';

// So few that the questions stay in view.
const COLUMNS_AT_FIRST = 4;
const TILES = ['added', 'changed', 'leftOut'];

// The columns of the fields that matter most, in the file's order.
function mainColumns(fields) {
  const main = COLUMN_FIELDS.filter(field => fields.includes(field));
  return [...fields.keys()].filter(index =>
    main.slice(0, COLUMNS_AT_FIRST).includes(fields[index]),
  );
}

function MoreColumns({ hidden, onPress }) {
  const { t } = useTranslation('importing');
  const matched = hidden.filter(Boolean).length;
  const unused = hidden.length - matched;
  const parts = [
    matched > 0 && t('match.moreMatched', { count: matched }),
    unused > 0 && t('match.moreUnused', { count: unused }),
  ];
  return (
    <RecordRow title={parts.filter(Boolean).join(', ')} onPress={onPress} />
  );
}

export default function MatchColumns({
  file,
  choices,
  plan,
  onChooseFile,
  onPreview,
}) {
  const { t } = useTranslation('importing');
  const { tw } = useLook();
  const format = useFormat();
  const { fields, table } = choices;
  const [unfolded, setUnfolded] = useState(false);
  const isNameless = list => !NAMING_FIELDS.some(field => list.includes(field));
  // By the suggestions, so that a row stays in its place when its field is changed.
  const shown =
    unfolded ||
    isNameless(table.suggested) ||
    fields.length <= COLUMNS_AT_FIRST + 1
      ? [...fields.keys()]
      : mainColumns(table.suggested);
  const hidden = fields.filter((_, index) => !shown.includes(index));
  const questions = plan?.questions ?? [];

  const items = [
    ...shown.map(column => ({ id: `column ${column}`, column })),
    hidden.length > 0 && { id: 'more' },
    questions.length > 0 && {
      id: 'questions',
      sectionTitle: t('questions.title', { count: questions.length }),
    },
    ...questions.filter(({ suggestion }) => suggestion === null),
    ...questions.filter(({ suggestion }) => suggestion !== null),
  ].filter(Boolean);

  function renderItem({ item }) {
    if (item.id === 'more') {
      return <MoreColumns hidden={hidden} onPress={() => setUnfolded(true)} />;
    }
    return 'column' in item ? (
      <ColumnRow index={item.column} choices={choices} />
    ) : (
      <QuestionRow
        question={item}
        onAnswer={value => choices.answer(item.id, value)}
      />
    );
  }

  const foot = (
    <View style={tw`gap-2 pt-3`}>
      {plan && (
        <View style={tw`flex-row flex-wrap gap-2 pb-2`}>
          {TILES.map(list => (
            <StatTile
              key={list}
              figure={format.integer(plan[list].length)}
              label={t(`lists.${list}`)}
              onPress={
                onPreview && plan[list].length > 0
                  ? () => onPreview(list)
                  : null
              }
            />
          ))}
        </View>
      )}
      <SectionTitle>{t('source.title')}</SectionTitle>
      <SourceRows file={file} choices={choices} onChooseFile={onChooseFile} />
    </View>
  );

  return (
    <List
      data={items}
      renderItem={renderItem}
      header={
        isNameless(fields) && (
          <Notice
            title={t('match.namelessTitle')}
            body={t('match.namelessBody')}
          />
        )
      }
      ListFooterComponent={foot}
    />
  );
}
