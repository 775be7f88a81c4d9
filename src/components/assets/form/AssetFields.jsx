import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { intervalDaysOf } from '../../../../rules/standing.js';
import { useLook } from '../../../context/LookContext.jsx';
import { selectGroupById } from '../../../Store/groups.js';
import { selectOrganization } from '../../../Store/account/session.js';
import IntervalField from '../../groups/IntervalField.jsx';
import Fold from '../../ui/Fold.jsx';
import FormField from '../../ui/FormField.jsx';
import Rows from '../../ui/Rows.jsx';
import AssetGroupField from './AssetGroupField.jsx';
import AssetNameField from './AssetNameField.jsx';
import BatteryCountField from './BatteryCountField.jsx';
import BatteryLabelFields from './BatteryLabelFields.jsx';
import KindField from './KindField.jsx';
import VehicleFold from './VehicleFold.jsx';

const LABELS_IN_SUMMARY = 6;

function MainFields({ form, brief }) {
  const { tw } = useLook();
  return (
    <View style={tw`gap-3 p-4`}>
      <AssetNameField form={form} />
      <KindField form={form} scroll={brief} />
      <BatteryCountField form={form} />
      <AssetGroupField form={form} />
    </View>
  );
}

function IntervalAndNotes({ form }) {
  const { t } = useTranslation('assetForm');
  const { groupId, testIntervalDays, notes } = form.values;
  const inheritedDays = useSelector(state =>
    intervalDaysOf(
      null,
      selectGroupById(state, groupId),
      selectOrganization(state),
    ),
  );
  return (
    <Fold
      icon={CalendarClock}
      title={t('upkeep')}
      startsOpen={Boolean(testIntervalDays || notes)}
      mustOpen={form.hasError(['testIntervalDays', 'notes'])}
    >
      <IntervalField
        {...form.field('testIntervalDays')}
        inheritedDays={inheritedDays}
      />
      <FormField
        {...form.field('notes')}
        label={t('notes')}
        hint={t('notesHint')}
        multiline
      />
    </Fold>
  );
}

// The one form for an asset, as a card under an optional `heading` row. Children are more folds.
// `brief` folds away all that it can, for a page that is about something else.
export default function AssetFields({
  form,
  assetId,
  brief = false,
  heading,
  children,
}) {
  const { t } = useTranslation('assetForm');
  const { batteryCount = 1 } = form.cleaned(['batteryCount']);
  const labels = form.values.batteryLabels.slice(0, batteryCount);
  const badLabel = form.hasError(['batteryLabels']);
  return (
    <Rows>
      {heading}
      <MainFields form={form} brief={brief} />
      {(batteryCount > 1 || badLabel) && (
        <Fold
          icon={Tags}
          title={t('labels')}
          subtitle={t('labelsHint')}
          summary={labels
            .filter(Boolean)
            .slice(0, LABELS_IN_SUMMARY)
            .join(', ')}
          mustOpen={badLabel}
        >
          <BatteryLabelFields
            form={form}
            batteryCount={
              badLabel ? form.values.batteryLabels.length : batteryCount
            }
          />
        </Fold>
      )}
      <VehicleFold form={form} assetId={assetId} startsOpen={!brief} />
      {children}
      <IntervalAndNotes form={form} />
    </Rows>
  );
}
