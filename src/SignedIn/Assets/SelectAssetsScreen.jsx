import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSelection } from '../../components/assets/useSelection.js';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useNow } from '../../hooks/useNow.js';
import { selectBulkChange } from '../../Store/edits/bulkEdits.js';
import BulkActions from './bulk/BulkActions.jsx';
import UndoNotice from './bulk/UndoNotice.jsx';
import AssetFilters from './list/AssetFilters.jsx';
import AssetRow from './list/AssetRow.jsx';
import ListToolbar from './list/ListToolbar.jsx';
import NoAssets from './list/NoAssets.jsx';
import { useAssetFilter } from './list/useAssetFilter.js';

export default function SelectAssetsScreen({ navigation, route }) {
  const { t } = useTranslation('bulk');
  const now = useNow();
  const filter = useAssetFilter(route.params);
  const selection = useSelection(filter.assets);
  const canUndo = useSelector(selectBulkChange) !== null;
  const count = selection.assets.length;
  useHeader({
    title: count ? t('selected', { count }) : t('title'),
    subtitle:
      selection.hiddenCount > 0 &&
      t('hidden', { count: selection.hiddenCount }),
    action: {
      icon: Check,
      label: t('common:done'),
      onPress: navigation.goBack,
    },
  });

  const header = (
    <>
      <AssetFilters filter={filter} />
      <ListToolbar
        count={filter.assets.length}
        action={{
          label: t(selection.hasAllShown ? 'selectNone' : 'selectAll'),
          onPress: selection.toggleShown,
        }}
      />
    </>
  );

  // A change clears the ticks, which would otherwise join the next batch unnoticed.
  const footer =
    canUndo && count === 0 ? (
      <UndoNotice role="status" />
    ) : (
      <BulkActions assets={selection.assets} onChanged={selection.clear} />
    );

  return (
    <Screen scroll={false} footer={footer}>
      <List
        data={filter.assets}
        renderItem={({ item }) => (
          <AssetRow
            asset={item}
            now={now}
            namesGroup={!filter.search.groupId}
            ticked={selection.has(item.id)}
            onTick={selection.toggle}
          />
        )}
        header={header}
        empty={<NoAssets filter={filter} />}
      />
    </Screen>
  );
}
