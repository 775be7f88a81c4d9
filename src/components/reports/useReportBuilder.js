import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { useFormat } from '../../context/LocaleContext.jsx';
import { assetReport } from '../../report/assetReport.js';
import { issuerOf } from '../../report/issuer.js';
import { testReport } from '../../report/testReport.js';
import { selectAssetById } from '../../Store/assets.js';
import {
  selectConnections,
  selectMembers,
  selectOrganization,
} from '../../Store/session.js';
import { selectTestById, selectTestsOfAsset } from '../../Store/tests.js';
import { useReportPaper } from './useReportPaper.js';

function selectRecords(state, { testId, assetId }) {
  const test = testId && selectTestById(state, testId);
  const asset = selectAssetById(state, testId ? test?.assetId : assetId);
  return {
    test,
    asset,
    testsOfAsset: asset && selectTestsOfAsset(state, asset.id),
    organization: selectOrganization(state),
    members: selectMembers(state),
    connections: selectConnections(state),
  };
}

// A function that builds the report of {testId} or {assetId}, or null once that record is gone.
export function useReportBuilder(subject) {
  const { t } = useTranslation();
  const format = useFormat();
  const paper = useReportPaper();
  const records = useSelector(
    state => selectRecords(state, subject),
    shallowEqual,
  );

  return useMemo(() => {
    const { test, asset, testsOfAsset } = records;
    const record = test ?? asset;
    const issuer = record && issuerOf(record, records);
    if (!issuer) {
      return null;
    }
    const build = test ? testReport : assetReport;
    return settings =>
      build(
        { test, asset, testsOfAsset, issuer },
        { t, format, paper, ...settings },
      );
  }, [records, t, format, paper]);
}
