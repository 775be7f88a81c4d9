import { advise } from '../../rules/advice.js';
import { forecastBattery } from '../../rules/batteries/forecast.js';
import {
  clockInDoubt,
  effectiveTime,
  positionOf,
  trendUpTo,
} from '../../rules/standing/history.js';
import { reportNumber } from '../../rules/codes/reportCode.js';
import { isSample } from '../../rules/samples.js';
import {
  findingsBeside,
  findingsOfTest,
  previousTest,
  standingAtVisit,
  standingOf,
} from '../../rules/standing.js';
import { settingInDoubt } from '../../rules/verdicts.js';
import {
  batteryKindText,
  assetAndBatteryText,
  positionText,
} from '../present/wording.js';
import { labelled } from './labelled.js';
import { pdfName } from './naming.js';
import { batteryRecord } from './oneTest/batteryRecord.js';
import { testFacts } from './oneTest/testFacts.js';
import { testMessages } from './oneTest/testMessages.js';
import { testWords } from './oneTest/testWords.js';
import { flowPages, spare } from './pageFlow.js';
import { onPaper } from './paper.js';
import { closing } from './parts/closing.js';
import { reportDocument } from './parts/document.js';
import { toneOfSign } from './parts/icons.js';
import { pageHeads } from './parts/masthead.js';
import { notices, sampleNotice } from './parts/notices.js';
import { readings } from './parts/readings.js';
import { reasoning } from './parts/reasoning.js';
import { verdictCard } from './parts/verdictCard.js';
import { trendOfBattery } from './trends.js';

function subjectOf(records) {
  const { test, asset, testsOfAsset: tests = [] } = records;
  return {
    ...records,
    standing: asset && standingAtVisit({ asset, tests }, test.id),
    findings: findingsOfTest(test, { asset, tests }),
    stillOpen: findingsBeside(test, { asset, tests }),
    life: trendUpTo(test, tests),
    previous: previousTest(test, { asset, tests }),
  };
}

// An estimate speaks of the future, so only a battery's latest test has one, and only while nothing is wrong.
function mayEstimate({ test, asset, testsOfAsset: tests, intervalDays }, now) {
  const { status, batteries } = standingOf({ asset, tests, intervalDays, now });
  return (
    status === 'good' && batteries[positionOf(test) - 1]?.test.id === test.id
  );
}

function trendOf(subject, context) {
  const { life, previous } = subject;
  const estimate = forecastBattery(life, context.now);
  const forecast =
    estimate && mayEstimate(subject, context.now) ? estimate : null;
  return trendOfBattery({ life, previous, forecast }, context);
}

function chargeText({ test, asset }, { t, format }) {
  const { onFloat, chargePct } = advise(test, asset?.kind);
  if (onFloat) {
    return t('report:meanings.ocvOnFloat');
  }
  const charge = t('battery:about', { percent: format.percent(chargePct) });
  return chargePct !== null && t('report:meanings.ocvWithCharge', { charge });
}

function pagesOf(subject, { words, about }, context) {
  const { test, issuer, life } = subject;
  const { t, format } = context;
  const lines = [
    format.timestamp(effectiveTime(test)),
    clockInDoubt(test) &&
      t('report:testerClock', { time: format.dateAndTime(test.testedAt) }),
  ];
  const blocks = [
    testFacts(subject, context),
    notices(
      [...(isSample(test) ? [sampleNotice(t)] : []), ...words.cautions],
      context,
    ),
    words.stillOpen &&
      notices(
        [{ ...words.stillOpen, tone: toneOfSign(words.stillOpen.status) }],
        context,
      ),
    verdictCard(test, words, context),
    readings({ test, charge: chargeText(subject, context) }, context),
    spare(
      life.length > 1
        ? trendOf(subject, context)
        : !settingInDoubt(test) && reasoning(test, context),
    ),
    batteryRecord(subject, context),
    closing(test, context),
  ];
  return flowPages(
    {
      ...pageHeads(
        { issuer, title: t('report:testTitle'), lines, about },
        context,
      ),
      blocks,
      footnotes: [t('report:footnotes.health'), t('report:footnotes.code')],
    },
    context,
  );
}

// Records are {test, issuer, intervalDays?, asset?, group?, testsOfAsset?}.
// Settings are {t, format, paper, now, backdrop?}, the last being the colour behind the pages on a screen.
export function testReport(records, settings) {
  const { test, asset } = records;
  const { t, format, paper } = settings;
  const context = onPaper(settings);
  const subject = subjectOf(records);
  const words = testWords(subject, context);
  const kind = t(isSample(test) ? 'report:sample.title' : 'report:testTitle');
  const about = asset
    ? assetAndBatteryText(t, test, asset)
    : batteryKindText(t, test);
  const title = labelled(t, kind, about);
  const pages = pagesOf(subject, { words, about }, context);
  return {
    paper,
    html: reportDocument({ title, pages }, context),
    name: pdfName([
      kind,
      asset?.name ?? reportNumber(test),
      positionText(t, test, asset && { batteryCount: asset.batteryCount }),
      format.date(effectiveTime(test)),
    ]),
    ...testMessages(subject, { title, words }, context),
  };
}
