import { useNavigation } from '@react-navigation/native';
import Battery from 'lucide-react-native/icons/battery';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useFewerBatteriesCheck } from '../../../components/assets/useFewerBatteriesCheck.jsx';
import { useSharingCheck } from '../../../components/connections/useSharingCheck.jsx';
import GroupPicker from '../../../components/groups/GroupPicker.jsx';
import ActionTile from '../../../components/ui/ActionTile.jsx';
import ErrorNotice from '../../../components/ui/ErrorNotice.jsx';
import { modalGone } from '../../../components/ui/modalGone.js';
import { useLook } from '../../../context/LookContext.jsx';
import { useAction } from '../../../hooks/useAction.js';
import { changeAssets } from '../../../Store/edits/bulkEdits.js';
import MoreSheet from './MoreSheet.jsx';
import { VALUE_INPUTS } from './valueInputs.jsx';
import ValueSheet from './ValueSheet.jsx';

const TILES = [
  ['groupId', Folder],
  ['batteryCount', Battery],
  ['testIntervalDays', CalendarClock],
  ['more', Ellipsis],
];

// What can be done with the ticked assets.
export default function BulkActions({ assets, onChanged }) {
  const { t } = useTranslation('bulk');
  const { tw } = useLook();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [sheet, setSheet] = useState(null);
  const [lastTile, setLastTile] = useState(null);
  const fewerBatteries = useFewerBatteriesCheck();
  const sharing = useSharingCheck();
  const leftIds = assets.map(({ groupId }) => groupId);
  const checks = {
    batteryCount: count => fewerBatteries.allows(assets, count),
    groupId: to => sharing.allows(leftIds.map(from => ({ from, to }))),
  };
  const ids = () => assets.map(({ id }) => id);
  const close = () => setSheet(null);

  const change = useAction(async (field, value) => {
    await modalGone();
    if (!checks[field] || (await checks[field](value))) {
      await dispatch(changeAssets(ids(), field, value));
      onChanged();
    }
  });

  const moreActions = {
    kind: () => modalGone().then(() => setSheet('kind')),
    labels: () => navigation.navigate('ReportPreview', { labelsOf: ids() }),
    archive: () => change.run('archivedAt', true),
    unarchive: () => change.run('archivedAt', null),
  };

  return (
    <>
      <ErrorNotice error={change.error} />
      <GroupPicker
        visible={sheet === 'groupId'}
        leftIds={leftIds}
        onPick={id => change.run('groupId', id)}
        onClose={close}
      />
      <View style={tw`flex-row flex-wrap gap-1`}>
        {TILES.map(([name, icon]) => (
          <ActionTile
            key={name}
            icon={icon}
            label={t(`${name}.action`)}
            busy={change.busy && lastTile === name}
            disabled={change.busy || assets.length === 0}
            onPress={() => {
              setLastTile(name);
              setSheet(name);
            }}
            style={tw`min-w-12 basis-auto ${assets.length ? '' : 'opacity-50'}`}
          />
        ))}
      </View>
      {sheet === 'more' && (
        <MoreSheet
          assets={assets}
          onPick={name => moreActions[name]()}
          onClose={close}
        />
      )}
      {sheet in VALUE_INPUTS && (
        <ValueSheet
          assets={assets}
          name={sheet}
          onApply={value => {
            close();
            change.run(sheet, value);
          }}
          onClose={close}
        />
      )}
      {fewerBatteries.dialog}
      {sharing.dialog}
    </>
  );
}
