import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Replace from 'lucide-react-native/icons/replace';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { changeableFacts } from '../../../../rules/batteries/batteryEdits.js';
import DatedTestRow from '../../../components/tests/DatedTestRow.jsx';
import Button from '../../../components/ui/Button.jsx';
import Facts from '../../../components/ui/Facts.jsx';
import Fold from '../../../components/ui/Fold.jsx';
import MenuRow from '../../../components/ui/MenuRow.jsx';
import Rows from '../../../components/ui/Rows.jsx';
import Sheet from '../../../components/ui/Sheet.jsx';
import Text from '../../../components/ui/Text.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import {
  batteriesAsFound,
  identityFacts,
} from '../../../present/batteryFacts.js';
import { healthChangeText } from '../../../present/healthChange.js';
import { batteryName, batteryRatingText } from '../../../present/wording.js';
import { selectMember } from '../../../Store/account/session.js';
import { testsAt } from './timeline.js';

function Tested({ asset, standing, battery, now, open }) {
  const { t } = useTranslation('history');
  const { tw } = useLook();
  const format = useFormat();
  const { position, test, previous, life } = battery;
  const mayEdit = changeableFacts(life, useSelector(selectMember)).length > 0;
  // An only battery's tests are listed on the page itself.
  const earlier =
    asset.batteryCount > 1
      ? testsAt(standing, position)
          .filter(each => each !== test)
          .reverse()
      : [];
  const rowOf = each => (
    <DatedTestRow
      key={each.id}
      asset={asset}
      test={each}
      onPress={() => open('TestDetail', { testId: each.id })}
    />
  );
  return (
    <>
      <Rows>
        {rowOf(test)}
        {earlier.length > 0 && (
          <Fold title={t('battery.earlier', { count: earlier.length })}>
            <View style={tw`-mx-4 -mb-4`}>{earlier.map(rowOf)}</View>
          </Fold>
        )}
      </Rows>
      <Facts
        facts={[
          {
            label: t('battery.change'),
            value: healthChangeText(test, previous, { t, format }),
          },
          {
            label: t('battery:fields.batteryType'),
            value: batteryRatingText(t, test),
          },
          ...identityFacts(life, now, { t, format }),
        ]}
      />
      {!asset.sharedBy && (
        <Rows>
          <MenuRow
            icon={CalendarCheck}
            tone={mayEdit ? 'info' : 'neutral'}
            title={t('battery.details')}
            subtitle={t(mayEdit ? 'battery.detailsHint' : 'battery.locked')}
            onPress={
              mayEdit
                ? () => open('EditBattery', { assetId: asset.id, position })
                : undefined
            }
          />
        </Rows>
      )}
    </>
  );
}

// One battery, opened from its tile. `closeThen(next)` closes the sheet before something else opens.
export default function BatterySheet({
  asset,
  standing,
  position,
  now,
  onFitNew,
  closeThen,
}) {
  const { t } = useTranslation('history');
  const { tw } = useLook();
  const navigation = useNavigation();
  const battery = batteriesAsFound(standing)[position - 1];
  const open = (route, params) =>
    closeThen(() => navigation.navigate(route, params));
  const half = tw`min-w-[46%] shrink grow`;
  return (
    <Sheet
      visible
      title={batteryName(t, { position }, asset)}
      onClose={() => closeThen()}
      footer={
        !asset.sharedBy && (
          <View style={tw`flex-row flex-wrap gap-2`}>
            <Button
              icon={ScanLine}
              label={t('battery.test')}
              onPress={() => open('Capture', { assetId: asset.id, position })}
              style={half}
            />
            <Button
              variant="secondary"
              icon={Replace}
              label={t('rounds:fit.open')}
              onPress={() => closeThen(onFitNew)}
              style={half}
            />
          </View>
        )
      }
    >
      {battery?.test ? (
        <Tested
          asset={asset}
          standing={standing}
          battery={battery}
          now={now}
          open={open}
        />
      ) : (
        <Text color="muted">{t('standing:reading.untested')}</Text>
      )}
    </Sheet>
  );
}
