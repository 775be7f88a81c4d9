import {
  clockInDoubt,
  effectiveTime,
  positionOf,
  trendUpTo,
  wasCharged,
} from '../../rules/history.js';
import { reportNumber } from '../../rules/reportCode.js';
import { isSample } from '../../rules/samples.js';
import {
  batteryKindText,
  batteryLabel,
  batteryRatingText,
  describeTest,
  positionText,
} from '../present/wording.js';
import { codeOfBattery } from './batteryProduct.js';
import { labelled, mailOf } from './mail.js';
import { technicianOf } from './issuer.js';
import { pdfName } from './naming.js';
import { sheetOf } from './paper.js';
import { closing } from './parts/closing.js';
import { reportDocument } from './parts/document.js';
import { assetFacts, facts } from './parts/facts.js';
import { masthead } from './parts/masthead.js';
import { cautionNotice, notices } from './parts/notices.js';
import { readings } from './parts/readings.js';
import { reasoning } from './parts/reasoning.js';
import { systemCell, verdictCard } from './parts/verdictCard.js';
import { trendOfBattery } from './trends.js';

function placeText(t, test, asset) {
  const position = positionOf(test);
  const total = asset?.sharedBy ? 0 : asset?.batteryCount;
  return total > 1 && position <= total
    ? t('report:positionOf', { position, total })
    : positionText(t, test, asset);
}

function batteryFacts(records, trend, { t }) {
  const { test, asset } = records;
  const place = placeText(t, test, asset);
  return {
    heading: t('battery:battery'),
    lead: place ?? batteryKindText(t, test),
    lines: [
      {
        text: place
          ? batteryRatingText(t, test)
          : t('report:rated', { cca: test.ratedCca }),
      },
      { label: t('report:code'), text: codeOfBattery(trend, records) },
      { text: test.newBattery && t('battery:newBattery') },
    ],
  };
}

function testFacts({ test, issuer }, { t }) {
  return {
    heading: t('report:test'),
    lead: t('report:number', { number: reportNumber(test) }),
    lines: [
      { label: t('report:technician'), text: technicianOf(test, issuer) },
      { label: t('battery:fields.testerSerial'), text: test.testerSerial },
    ],
  };
}

function sampleNotice(t) {
  return {
    title: t('report:sample.title'),
    body: t('report:sample.body'),
    tone: 'info',
  };
}

function sections(records, described, context) {
  const { test, asset, testsOfAsset, issuer } = records;
  const { battery, starting, charging, cautions, charge } = described;
  const { t, format } = context;
  const trend = asset ? trendUpTo(test, testsOfAsset) : [test];
  const title = t('report:testTitle');
  const times = [
    format.timestamp(effectiveTime(test)),
    clockInDoubt(test) &&
      t('report:testerClock', { time: format.dateAndTime(test.testedAt) }),
  ];
  const cells = [
    systemCell(t, t('battery:startingSystem'), starting),
    systemCell(t, t('battery:chargingSystem'), charging),
  ];
  return [
    masthead({ issuer, title, times }, context),
    facts(
      [
        assetFacts(t, asset),
        batteryFacts(records, trend, context),
        testFacts(records, context),
      ],
      context,
    ),
    notices([
      ...(isSample(test) ? [sampleNotice(t)] : []),
      ...cautions.map(cautionNotice),
    ]),
    verdictCard(
      { test, heading: t('battery:battery'), battery, cells },
      context,
    ),
    readings({ test, charge }, context),
    trend.length > 1
      ? trendOfBattery(trend, context)
      : reasoning(test, context),
    closing(test, context),
  ];
}

function summary(
  test,
  { battery, starting, charging, cautions },
  { t, format },
) {
  const health = wasCharged(test)
    ? 'battery:stateOfHealth'
    : 'report:provisionalHealth';
  return [
    [
      t('report:mail.testAttached', {
        date: format.longDate(effectiveTime(test)),
      }),
      isSample(test) && t('report:sample.body'),
    ],
    [
      labelled(t, t('battery:battery'), battery.word),
      labelled(t, t(health), format.percent(test.sohPct)),
      labelled(t, t('battery:startingSystem'), starting.word),
      labelled(t, t('battery:chargingSystem'), charging.word),
    ],
    [
      battery.advice,
      ...cautions.map(
        ({ prominent, title, body }) => prominent && labelled(t, title, body),
      ),
    ],
  ];
}

// Records are {test, asset?, testsOfAsset?, issuer}.
// Settings are {t, format, paper, backdrop?}, the last being the colour behind the pages on a screen.
export function testReport(records, settings) {
  const { test, asset, issuer } = records;
  const { t, format, paper } = settings;
  const context = { ...settings, sheet: sheetOf(paper) };
  const described = describeTest(test, {
    t,
    format,
    testIntervalDays: issuer.testIntervalDays,
    assetKind: asset?.kind,
  });
  const kind = t(isSample(test) ? 'report:sample.title' : 'report:testTitle');
  const title = labelled(
    t,
    kind,
    asset ? batteryLabel(t, test, asset) : batteryKindText(t, test),
  );
  const page = {
    sections: sections(records, described, context),
    footnotes: [t('report:footnotes.health'), t('report:footnotes.code')],
  };
  return {
    paper,
    html: reportDocument({ title, pages: [page] }, context),
    name: pdfName([
      kind,
      asset?.name ?? reportNumber(test),
      positionText(t, test, asset),
      format.date(effectiveTime(test)),
    ]),
    mail: mailOf({
      asset,
      issuer,
      subject: title,
      paragraphs: summary(test, described, context),
    }),
  };
}
