import { useNavigation } from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { kindIcon } from '../../../components/ui/icons.js';
import { modalGone } from '../../../components/ui/modalGone.js';
import RecordRow from '../../../components/ui/RecordRow.jsx';
import Rows from '../../../components/ui/Rows.jsx';
import {
  selectMayChange,
  setJobNumber,
} from '../../../Store/rounds/roundScans.js';
import BatteryPicker from '../BatteryPicker.jsx';
import JobNumberSheet from '../JobNumberSheet.jsx';

// What else can be done from a summary. `onRetest` is left out where the visit can't be added to.
export default function VisitRows({ asset, standing, onRetest }) {
  const { t } = useTranslation('rounds');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [sheet, setSheet] = useState(null);
  const { tests } = standing.visit;
  const job = tests.findLast(test => test.jobNumber)?.jobNumber;
  const mayEdit = useSelector(state =>
    tests.some(test => selectMayChange(state, test)),
  );

  return (
    <>
      <Rows>
        {onRetest && (
          <RecordRow
            icon={RotateCcw}
            title={t('summary.retest')}
            onPress={() => setSheet('batteries')}
          />
        )}
        {job || mayEdit ? (
          <RecordRow
            icon={ClipboardPen}
            title={job ? t('job.named', { job }) : t('job.add')}
            onPress={mayEdit && (() => setSheet('job'))}
          />
        ) : null}
        <RecordRow
          icon={kindIcon(asset.kind)}
          title={t('summary.history')}
          onPress={() =>
            navigation.navigate('AssetHistory', { assetId: asset.id })
          }
        />
      </Rows>
      {sheet === 'batteries' && (
        <BatteryPicker
          asset={asset}
          standing={standing}
          batteries={standing.batteries.map(
            ({ position, test, inLastVisit }) => ({
              position,
              test: inLastVisit && test,
            }),
          )}
          onPick={position => modalGone().then(() => onRetest([position]))}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'job' && (
        <JobNumberSheet
          value={job}
          onSave={jobNumber => dispatch(setJobNumber(tests, jobNumber))}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
