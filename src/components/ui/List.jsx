import { FlatList, View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { useBottomInset } from './useBottomInset.js';
import { GUTTER } from '../../look/tokens.js';

function RowGap() {
  const { tw } = useLook();
  return <View style={tw`h-2`} />;
}

// A virtualised list with the page's gutters. Rows are keyed by their `id`.
export default function List({ header, empty, ...props }) {
  const { tw } = useLook();
  const paddingBottom = GUTTER + useBottomInset();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`grow px-4 pt-4`, { paddingBottom }]}
      ItemSeparatorComponent={RowGap}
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
