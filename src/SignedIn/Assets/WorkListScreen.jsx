import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import Chips from '../../components/ui/Chips.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import Text from '../../components/ui/Text.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useNow } from '../../hooks/useNow.js';
import { selectAssetStandings, selectWorkList } from '../../Store/fleet.js';
import { selectOrganization } from '../../Store/session.js';
import AssetRow from './list/AssetRow.jsx';
import { workReason } from './list/workReason.js';

export default function WorkListScreen({ route, navigation }) {
  const { t } = useTranslation('fleet');
  const format = useFormat();
  const now = useNow();
  const { list } = route.params;
  const work = useSelector(state => selectWorkList(state, now));
  const standings = useSelector(selectAssetStandings);
  const days = useSelector(
    state => selectOrganization(state)?.testIntervalDays,
  );
  useHeader({ title: t('work.title') });

  function renderAsset({ item: asset }) {
    const standing = standings.get(asset.id);
    const detail = workReason(t, format, { list, asset, standing });
    return <AssetRow asset={asset} standing={standing} detail={detail} />;
  }

  const header = (
    <>
      <Chips
        scroll
        label={t('work.title')}
        options={Object.entries(work).map(([value, assets]) => ({
          value,
          label: `${t(`home:tiles.${value}`)} ${format.integer(assets.length)}`,
        }))}
        value={list}
        onChange={chosen => navigation.setParams({ list: chosen })}
      />
      {work[list].length > 0 && (
        <Text color="muted">{t(`work.${list}.hint`, { count: days })}</Text>
      )}
    </>
  );

  return (
    <Screen scroll={false}>
      <List
        data={work[list]}
        renderItem={renderAsset}
        header={header}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="good"
            title={t(`work.${list}.emptyTitle`)}
            hint={t(`work.${list}.emptyHint`)}
          >
            <Button
              variant="secondary"
              label={t('list.showAll')}
              onPress={() =>
                navigation.navigate('AssetsTab', {
                  screen: 'Assets',
                  pop: true,
                })
              }
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
