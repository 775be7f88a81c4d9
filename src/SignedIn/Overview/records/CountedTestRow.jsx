import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import TestRow from '../../../components/tests/TestRow.jsx';
import { kindIcon } from '../../../components/ui/icons.js';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { assetAndBatteryText } from '../../../present/wording.js';
import { selectAssetById } from '../../../Store/assets.js';
import { selectTestById } from '../../../Store/tests.js';

// A test of the period, or with `months` the last test of a battery that served so long.
function CountedTestRow({ item: { id, time, months } }) {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const test = useSelector(state => selectTestById(state, id));
  const asset = useSelector(state => selectAssetById(state, test?.assetId));
  const date = format.date(time);
  return test ? (
    <TestRow
      test={test}
      asset={asset}
      icon={kindIcon(asset?.kind)}
      title={assetAndBatteryText(t, test, asset)}
      detail={
        months === undefined
          ? date
          : t('records.served', { count: months, date })
      }
    />
  ) : null;
}

export default memo(CountedTestRow);
