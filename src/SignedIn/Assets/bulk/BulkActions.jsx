import { useNavigation } from '@react-navigation/native';
import Battery from 'lucide-react-native/icons/battery';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import GroupPicker from '../../../components/groups/GroupPicker.jsx';
import ActionTile from '../../../components/ui/ActionTile.jsx';
import ErrorNotice from '../../../components/ui/ErrorNotice.jsx';
import { modalGone } from '../../../components/ui/modalGone.js';
import Notice from '../../../components/ui/Notice.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import MoreSheet from './MoreSheet.jsx';
import { useBulkChange } from './useBulkChange.js';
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
  const [sheet, setSheet] = useState(null);
  const [lastTile, setLastTile] = useState(null);
  const bulk = useBulkChange(assets, onChanged);
  const { outcome, busy } = bulk;
  const close = () => setSheet(null);

  const moreActions = {
    kind: () => modalGone().then(() => setSheet('kind')),
    labels: () =>
      navigation.navigate('ReportPreview', {
        labelsOf: assets.map(({ id }) => id),
      }),
    archive: () => bulk.apply('archivedAt', true),
    unarchive: () => bulk.apply('archivedAt', null),
  };

  function undo() {
    setLastTile(null);
    bulk.undo();
  }

  return (
    <>
      {outcome && (
        <Notice
          role="status"
          tone="good"
          title={outcome.title}
          body={outcome.body}
          action={
            outcome.change && {
              label: t('common:undo'),
              busy: busy && !lastTile,
              onPress: undo,
            }
          }
        />
      )}
      <ErrorNotice error={bulk.error} />
      <GroupPicker
        visible={sheet === 'groupId'}
        onPick={id => bulk.apply('groupId', id)}
        onClose={close}
      />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {TILES.map(([name, icon]) => (
          <ActionTile
            key={name}
            icon={icon}
            label={t(`${name}.action`)}
            busy={busy && lastTile === name}
            disabled={busy || assets.length === 0}
            onPress={() => {
              setLastTile(name);
              setSheet(name);
            }}
            style={tw`basis-auto ${assets.length ? '' : 'opacity-50'}`}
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
            bulk.apply(sheet, value);
          }}
          onClose={close}
        />
      )}
      {bulk.dialog}
    </>
  );
}
