import Download from 'lucide-react-native/icons/download';
import Folder from 'lucide-react-native/icons/folder';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { timesOf } from '../../../rules/overview/periods.js';
import { useLook } from '../../context/LookContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { FILE_FORMATS } from '../../spreadsheet/export/writeTable.js';
import { EXPORT_SUBJECTS } from '../../Store/files/exporting.js';
import { selectGroups } from '../../Store/groups.js';
import PeriodChooser from '../dates/PeriodChooser.jsx';
import Button from '../ui/Button.jsx';
import Chips from '../ui/Chips.jsx';
import ErrorNotice from '../ui/ErrorNotice.jsx';
import PickerSheet from '../ui/PickerSheet.jsx';
import ProgressBar from '../ui/ProgressBar.jsx';
import RecordRow from '../ui/RecordRow.jsx';
import Rows from '../ui/Rows.jsx';
import SectionTitle from '../ui/SectionTitle.jsx';
import Sheet from '../ui/Sheet.jsx';
import Text from '../ui/Text.jsx';
import { useExport } from './useExport.js';

const WAYS = {
  share: { icon: Share2, variant: 'primary' },
  save: { icon: Download, variant: 'secondary' },
};

function GroupChoice({ value, onChange }) {
  const { t } = useTranslation('groups');
  const groups = useSelector(selectGroups);
  const [picking, setPicking] = useState(false);
  const options = [
    { value: null, title: t('all') },
    ...groups.map(({ id, name }) => ({ value: id, title: name })),
  ];
  const name = options.find(option => option.value === value)?.title;
  return (
    groups.length > 0 && (
      <>
        <SectionTitle>{t('group')}</SectionTitle>
        <Rows>
          <RecordRow
            icon={Folder}
            title={name ?? t('choose')}
            onPress={() => setPicking(true)}
          />
        </Rows>
        <PickerSheet
          visible={picking}
          title={t('choose')}
          options={options}
          value={value}
          onPick={id => onChange(id)}
          onClose={() => setPicking(false)}
        />
      </>
    )
  );
}

// Shares or saves assets or tests as a spreadsheet. Its props are the first choices. Mount it only while it is open.
export default function ExportSheet({
  subject = 'tests',
  groupId = null,
  period = null,
  onClose,
}) {
  const { t } = useTranslation('csv');
  const { tw } = useLook();
  const toast = useToast();
  const [choices, setChoices] = useState({
    subject,
    groupId,
    period,
    format: 'xlsx',
  });
  const range = choices.period && timesOf(choices.period);
  const action = useExport({ ...choices, range }, () => {
    onClose();
    toast({ message: t('export.saved') });
  });
  const choiceOf = key => ({
    value: choices[key],
    onChange(value) {
      if (!action.busy) {
        action.clearError();
        setChoices({ ...choices, [key]: value });
      }
    },
  });
  const chipsOf = values =>
    values.map(value => ({ value, label: t(`export.${value}.name`) }));

  const footer = (
    <>
      <ErrorNotice error={action.error} />
      {action.work && (
        <ProgressBar
          progress={action.work.progress}
          label={t('export.writing')}
        />
      )}
      <View style={tw`flex-row flex-wrap gap-2`}>
        {Object.entries(WAYS).map(([way, look]) => (
          <Button
            key={way}
            label={t(`export.${way}`)}
            busy={action.work?.way === way}
            onPress={() => action.run(way)}
            style={tw`min-w-[45%] shrink grow`}
            {...look}
          />
        ))}
      </View>
    </>
  );

  return (
    <Sheet visible title={t('export.title')} footer={footer} onClose={onClose}>
      <Chips
        label={t('export.subject')}
        options={chipsOf(EXPORT_SUBJECTS)}
        {...choiceOf('subject')}
      />
      <Text size="xs" color="muted">
        {t(`export.${choices.subject}.hint`)}
      </Text>
      <GroupChoice {...choiceOf('groupId')} />
      {choices.subject === 'tests' && (
        <>
          <SectionTitle>{t('dates:period')}</SectionTitle>
          <PeriodChooser offersAllTime {...choiceOf('period')} />
        </>
      )}
      <SectionTitle>{t('export.format')}</SectionTitle>
      <Chips
        label={t('export.format')}
        options={chipsOf(FILE_FORMATS)}
        {...choiceOf('format')}
      />
    </Sheet>
  );
}
