import { assetReport } from '../../report/assetReport.js';
import { fleetReport } from '../../report/fleet/fleetReport.js';
import { workListReport } from '../../report/fleet/workListReport.js';
import { labelSheets } from '../../report/labelSheets.js';
import { testReport } from '../../report/testReport.js';
import { visitReport } from '../../report/visitReport.js';
import {
  selectFleetRecords,
  selectWorkListRecords,
} from '../../Store/files/fleetRecords.js';
import { selectLabelRecords } from '../../Store/labels.js';
import {
  selectAssetRecords,
  selectTestRecords,
} from '../../Store/files/reportRecords.js';

// Each kind of report, under the key that names it in a subject such as {testId}.
//   select(state, value)      its records as a flat object, or null once they are gone
//   build(records, settings)  the report, or a promise of it; it throws an AppError to refuse
//   texts                     whether the report has a summary to send as a text message
//   title                     the words above its preview, if not "Report"
export const REPORT_KINDS = {
  testId: { select: selectTestRecords, build: testReport, texts: true },
  assetId: { select: selectAssetRecords, build: assetReport, texts: true },
  visitOf: { select: selectTestRecords, build: visitReport, texts: true },
  fleet: { select: selectFleetRecords, build: fleetReport, texts: true },
  workList: {
    select: selectWorkListRecords,
    build: workListReport,
    texts: true,
    title: 'work:title',
  },
  labelsOf: {
    select: selectLabelRecords,
    build: labelSheets,
    title: 'labels:title',
  },
};
