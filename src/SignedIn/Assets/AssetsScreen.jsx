import { useScrollToTop } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePullToSync } from '../../components/backup/usePullToSync.js';
import Button from '../../components/ui/Button.jsx';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { withSectionTitles } from '../../components/ui/withSectionTitles.js';
import { useNow } from '../../hooks/useNow.js';
import { useOnChange } from '../../hooks/useOnChange.js';
import {
  selectAssetList,
  selectAssets,
  selectJustAddedAssetId,
} from '../../Store/assets.js';
import { selectNeedsFleetTools } from '../../Store/fleetTools.js';
import UndoNotice from './bulk/UndoNotice.jsx';
import AssetFilters from './list/AssetFilters.jsx';
import AssetRow from './list/AssetRow.jsx';
import FilesSheet from './list/FilesSheet.jsx';
import ImportNotice from './list/ImportNotice.jsx';
import ListToolbar from './list/ListToolbar.jsx';
import NoAssets from './list/NoAssets.jsx';
import { repeatedVinsOf, withSameVinTogether } from './list/sameVin.js';
import { useAssetFilter } from './list/useAssetFilter.js';

const NONE = [];

// A search finds archived assets too, and lists them last.
function useRows({ assets, search: { query, groupId }, chip }, repeatedVins) {
  const { t } = useTranslation('assetList');
  const archived = useSelector(state =>
    query && !chip
      ? selectAssetList(state, { query, groupId, archived: true })
      : NONE,
  );
  return useMemo(
    () =>
      withSameVinTogether(assets, repeatedVins).concat(
        withSectionTitles(archived, () => t('archived')),
      ),
    [assets, archived, repeatedVins, t],
  );
}

export default function AssetsScreen({ navigation, route }) {
  const { t } = useTranslation('assetList');
  const now = useNow();
  const all = useSelector(selectAssets);
  const needsFleetTools = useSelector(selectNeedsFleetTools);
  const filter = useAssetFilter({ typed: route.params?.query });
  const repeatedVins = useMemo(() => repeatedVinsOf(all), [all]);
  const rows = useRows(filter, repeatedVins);
  const [filesOpen, setFilesOpen] = useState(false);
  const pullToSync = usePullToSync();
  const list = useRef(null);
  const count = filter.assets.length;

  useScrollToTop(list);
  useOnChange(route.params, () => filter.reset(route.params?.query));
  useOnChange(useSelector(selectJustAddedAssetId), filter.reset);
  useHeader({
    title: t('common:tabs.assets'),
    action: {
      icon: FileSpreadsheet,
      label: t('csv:title'),
      onPress: () => setFilesOpen(true),
    },
  });

  const addButton = (
    <Button
      icon={Plus}
      label={t('assetForm:addTitle')}
      onPress={() => navigation.navigate('EditAsset')}
    />
  );
  const select = {
    label: t('bulk:select'),
    onPress: () => navigation.navigate('SelectAssets', filter.settings),
  };

  const header = (
    <>
      <UndoNotice />
      <ImportNotice />
      <AssetFilters filter={filter} />
      {needsFleetTools && <ListToolbar count={count} action={select} />}
      {!needsFleetTools && count > 0 && (
        <SectionTitle spaced>{t('count', { count })}</SectionTitle>
      )}
    </>
  );

  return (
    <Screen
      scroll={false}
      footer={(all.length > 0 || filter.search.groupId) && addButton}
    >
      <List
        ref={list}
        data={rows}
        renderItem={({ item }) => (
          <AssetRow
            asset={item}
            now={now}
            namesGroup={!filter.search.groupId}
            sharesVin={repeatedVins.has(item.vin)}
          />
        )}
        header={header}
        empty={<NoAssets filter={filter}>{addButton}</NoAssets>}
        {...pullToSync}
      />
      <FilesSheet visible={filesOpen} onClose={() => setFilesOpen(false)} />
    </Screen>
  );
}
