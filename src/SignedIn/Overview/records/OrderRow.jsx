import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import SummaryRow from '../../../components/tests/SummaryRow.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import {
  batteriesAsFound,
  warrantyText,
} from '../../../present/batteryFacts.js';
import { healthFigure, ownerText } from '../../../present/rowSummaries.js';
import { assetAndBatteryText } from '../../../present/wording.js';
import { useAssetThen } from './useAssetThen.js';

// A battery that has failed, or that is expected to.
function OrderRow({ item: { asset, position, limitTime }, span }) {
  const { t } = useTranslation('overview');
  const format = useFormat();
  const { standing, row } = useAssetThen(asset, span);
  // A connection may have failed a battery at a position that we don't count.
  const {
    status = 'replace',
    test,
    life = [],
  } = batteriesAsFound(standing)[position - 1] ?? {};
  const estimate =
    limitTime &&
    t('records.expected', {
      month: format.shortMonthAndYear(Math.max(limitTime, span.asOf)),
    });
  return (
    <SummaryRow
      {...row}
      title={assetAndBatteryText(t, { position }, asset)}
      detail={estimate ?? warrantyText(life, span.asOf, { t, format })}
      owner={ownerText(asset)}
      summary={{ status, note: test && healthFigure(test, { t, format }) }}
    />
  );
}

export default memo(OrderRow);
