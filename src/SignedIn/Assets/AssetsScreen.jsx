import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Truck from 'lucide-react-native/icons/truck';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ASSET_KINDS } from '../../../rules/assetKinds.js';
import { assetMatcher } from '../../../rules/search.js';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import KindChips from '../../components/assets/KindChips.jsx';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SearchBox from '../../components/ui/SearchBox.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import UntilFirstSync from '../../components/backup/UntilFirstSync.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { usePullToSync } from '../../components/backup/usePullToSync.js';
import { selectAssets } from '../../Store/assets.js';
import { selectAssetStandings } from '../../Store/fleet.js';
import AssetRow from './list/AssetRow.jsx';
import FilesSheet from './list/FilesSheet.jsx';
import { withSameVinTogether } from './list/sameVin.js';

function useFilteredAssets(assets) {
  const [typed, setTyped] = useState('');
  const [chosenKind, setKind] = useState(null);
  const query = useDeferredValue(typed);
  const { ordered, repeatedVins, kinds } = useMemo(
    () => ({
      ...withSameVinTogether(assets),
      kinds: ASSET_KINDS.filter(each =>
        assets.some(({ kind }) => kind === each),
      ),
    }),
    [assets],
  );
  // The last asset of the chosen kind may have been deleted.
  const kind = kinds.includes(chosenKind) ? chosenKind : null;
  const shown = useMemo(() => {
    const ofKind = kind ? ordered.filter(each => each.kind === kind) : ordered;
    return query ? ofKind.filter(assetMatcher(query)) : ofKind;
  }, [ordered, kind, query]);
  return { shown, repeatedVins, typed, setTyped, kinds, kind, setKind };
}

export default function AssetsScreen({ navigation }) {
  const { t } = useTranslation('fleet');
  const { tw } = useLook();
  const assets = useSelector(selectAssets);
  const standings = useSelector(selectAssetStandings);
  const { shown, repeatedVins, ...filter } = useFilteredAssets(assets);
  const [filesOpen, setFilesOpen] = useState(false);
  const pullToSync = usePullToSync();
  useHeader({
    title: t('common:tabs.assets'),
    action: {
      icon: FileSpreadsheet,
      label: t('csv:title'),
      onPress: () => setFilesOpen(true),
    },
  });

  const add = {
    icon: Plus,
    label: t('form.addTitle'),
    onPress: () => navigation.navigate('EditAsset'),
  };

  const header = (assets.length > 1 || filter.typed !== '') && (
    <>
      <SearchBox
        value={filter.typed}
        onChangeText={filter.setTyped}
        placeholder={t('list.search')}
      />
      {filter.kinds.length > 1 && (
        <KindChips
          scroll
          kinds={filter.kinds}
          leading={[{ value: null, label: t('list.all') }]}
          value={filter.kind}
          onChange={filter.setKind}
        />
      )}
      {shown.length > 0 && (
        <SectionTitle style={tw`pt-1`}>
          {t('list.count', { count: shown.length })}
        </SectionTitle>
      )}
    </>
  );

  const empty = assets.length ? (
    <EmptyState
      icon={SearchX}
      title={t('list.noMatchTitle')}
      hint={t('list.noMatchHint')}
    >
      <Button
        variant="secondary"
        label={t('list.showAll')}
        onPress={() => {
          filter.setTyped('');
          filter.setKind(null);
        }}
      />
    </EmptyState>
  ) : (
    <UntilFirstSync>
      <EmptyState
        icon={Truck}
        title={t('list.emptyTitle')}
        hint={t('list.emptyHint')}
      >
        <Button {...add} />
        <Button
          variant="quiet"
          label={t('csv:import.title')}
          onPress={() => navigation.navigate('ImportAssets')}
        />
      </EmptyState>
    </UntilFirstSync>
  );

  return (
    <Screen scroll={false} footer={assets.length > 0 && <Button {...add} />}>
      <List
        data={shown}
        renderItem={({ item }) => (
          <AssetRow
            asset={item}
            standing={standings.get(item.id)}
            sharesVin={repeatedVins.has(item.vin)}
          />
        )}
        header={header}
        empty={empty}
        {...pullToSync}
      />
      <FilesSheet visible={filesOpen} onClose={() => setFilesOpen(false)} />
    </Screen>
  );
}
