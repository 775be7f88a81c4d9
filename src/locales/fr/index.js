import account from './account.js';
import assetForm from './assetForm.js';
import assetList from './assetList.js';
import battery from './battery.js';
import bulk from './bulk.js';
import capture from './capture.js';
import common from './common.js';
import connections from './connections.js';
import csv from './csv.js';
import customer from './customer.js';
import dates from './dates.js';
import deleted from './deleted.js';
import device from './device.js';
import digest from './digest.js';
import firstSteps from './firstSteps.js';
import fleet from './fleet.js';
import fleetReport from './fleetReport.js';
import groups from './groups.js';
import history from './history.js';
import home from './home.js';
import importing from './importing.js';
import labels from './labels.js';
import logo from './logo.js';
import membership from './membership.js';
import overview from './overview.js';
import photo from './photo.js';
import readiness from './readiness.js';
import records from './records.js';
import report from './report.js';
import review from './review.js';
import rounds from './rounds.js';
import rows from './rows.js';
import sharing from './sharing.js';
import signIn from './signIn.js';
import standing from '../../../rules/words/fr.js';
import sync from './sync.js';
import team from './team.js';
import testDetail from './testDetail.js';
import visitReport from './visitReport.js';
import work from './work.js';

export default {
  account,
  assetForm,
  assetList,
  battery,
  bulk,
  capture,
  common,
  connections,
  csv,
  customer,
  dates,
  deleted,
  device,
  digest,
  firstSteps,
  fleet,
  fleetReport,
  groups,
  history,
  home,
  importing,
  labels,
  logo,
  membership,
  overview,
  photo,
  readiness,
  records,
  report,
  review,
  rounds,
  rows,
  sharing,
  signIn,
  standing,
  sync,
  team,
  testDetail,
  visitReport,
  work,
};
