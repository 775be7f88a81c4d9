import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { foldText } from '../../../rules/search.js';
import { useLook } from '../../context/LookContext.jsx';
import MenuRow from './MenuRow.jsx';
import SearchBox from './SearchBox.jsx';
import Sheet from './Sheet.jsx';
import Text from './Text.jsx';

const SEARCH_FROM_OPTIONS = 9;

function matchingTitles(options, query) {
  const wanted = foldText(query);
  return options.filter(({ title }) => foldText(title).includes(wanted));
}

function ChosenMark() {
  const { t } = useTranslation();
  const { colors } = useLook();
  return (
    <View role="img" aria-label={t('chosen')}>
      <Check size={20} color={colors.link} />
    </View>
  );
}

function OpenPicker({
  title,
  options,
  optionOf = option => option,
  value,
  searchPlaceholder,
  footer,
  onPick,
  onClose,
}) {
  const { t } = useTranslation();
  const { tw } = useLook();
  const [query, setQuery] = useState('');
  const ownSearch = typeof options === 'function';
  const searchable = ownSearch || options.length >= SEARCH_FROM_OPTIONS;

  function renderOption({ item }) {
    const { value: optionValue, ...row } = optionOf(item);
    const chosen = optionValue === value;
    return (
      <MenuRow
        {...row}

        trailing={chosen ? <ChosenMark /> : null}
        onPress={() => {
          onClose();
          onPick(optionValue, query.trim());
        }}
      />
    );
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      scroll={false}
      tall={searchable}
      footer={footer}
    >
      {searchable && (
        <SearchBox
          value={query}
          onChangeText={setQuery}
          placeholder={searchPlaceholder}
          style={tw`px-4 pb-2`}
        />
      )}
      <FlatList
        data={
          ownSearch ? options(query.trim()) : matchingTitles(options, query)
        }
        keyExtractor={item => String(optionOf(item).value)}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        contentContainerStyle={tw`pb-2`}
        ListEmptyComponent={
          <Text color="muted" style={tw`p-6 text-center`}>
            {t('nothingMatches')}
          </Text>
        }
      />
    </Sheet>
  );
}

// `options` is [{value, title, subtitle?, icon?, tone?}], or a function from the search text to such a list.
// That function may give any items instead, with an `optionOf(item)` that is asked only for those in view.
// A choice calls onClose(), then onPick(value, searchText).
export default function PickerSheet({ visible, ...props }) {
  return visible ? <OpenPicker {...props} /> : null;
}
