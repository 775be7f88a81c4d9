import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import RecordRow from '../../../components/ui/RecordRow.jsx';
import SearchBox from '../../../components/ui/SearchBox.jsx';
import SheetFooter from '../../../components/ui/SheetFooter.jsx';
import Text from '../../../components/ui/Text.jsx';
import { useLook } from '../../../context/LookContext.jsx';

// A searchable list that fills a sheet. `rowOf(item)` gives a RecordRow's props, and children go in the footer.
export default function SheetList({
  items,
  rowOf,
  query,
  onSearch,
  above,
  below,
  children,
}) {
  const { t } = useTranslation();
  const { tw } = useLook();
  return (
    <>
      <FlatList
        data={items}
        renderItem={({ item }) => <RecordRow {...rowOf(item)} />}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping takes the focus from a field in the header.
        removeClippedSubviews={false}
        initialNumToRender={12}
        ListHeaderComponent={
          <View style={tw`gap-3 px-4 pb-1`}>
            {above}
            <SearchBox value={query} onChangeText={onSearch} />
            {below}
          </View>
        }
        ListEmptyComponent={
          query ? (
            <Text color="muted" style={tw`p-6 text-center`}>
              {t('nothingMatches')}
            </Text>
          ) : null
        }
      />
      <SheetFooter>{children}</SheetFooter>
    </>
  );
}
