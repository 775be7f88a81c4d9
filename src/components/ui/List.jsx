import { FlatList, View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { GUTTER } from '../../look/tokens.js';
import SectionTitle from './SectionTitle.jsx';
import { useBottomInset } from './useBottomInset.js';

const isRow = item => item !== undefined && !item.sectionTitle;

// A virtualised list with the page's gutters. Items are keyed by their `id`.
// Rows share a card, and an item {id, sectionTitle} starts a new one. `cards` is for items that draw their own.
export default function List({
  data,
  renderItem,
  cards = false,
  header,
  empty,
  ...props
}) {
  const { tw } = useLook();
  const paddingBottom = GUTTER + useBottomInset();

  function renderCell({ item, index }) {
    if (item.sectionTitle) {
      return (
        <SectionTitle style={tw`pb-2 ${index > 0 ? 'pt-4' : 'pt-1'}`}>
          {item.sectionTitle}
        </SectionTitle>
      );
    }
    const partOfCard = [
      tw`overflow-hidden border-b border-l border-r border-line bg-card`,
      !isRow(data[index - 1]) && tw`rounded-t-2xl border-t`,
      !isRow(data[index + 1]) && tw`rounded-b-2xl`,
    ];
    return (
      <View style={cards ? isRow(data[index - 1]) && tw`pt-2` : partOfCard}>
        {renderItem({ item, index })}
      </View>
    );
  }

  return (
    <FlatList
      data={data}
      renderItem={renderCell}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`grow px-4 pt-4`, { paddingBottom }]}
      ListHeaderComponent={
        header ? <View style={tw`gap-3 pb-3`}>{header}</View> : null
      }
      ListEmptyComponent={empty}
      // On Android, clipping takes the focus from a search box in the header.
      removeClippedSubviews={false}
      windowSize={7}
      {...props}
    />
  );
}
