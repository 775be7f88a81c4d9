import { positionOf } from '../../../rules/standing/history.js';
import { reportNumber } from '../../../rules/codes/reportCode.js';
import {
  batteryKindText,
  batteryRatingText,
  positionText,
} from '../../present/wording.js';
import { assetFacts, customerFacts } from '../assetFacts.js';
import { codeOfBattery } from '../batteryProduct.js';
import { technicianOf, testedByText } from '../issuer.js';
import { joined } from '../labelled.js';
import { facts } from '../parts/facts.js';

function placeText(t, test, asset) {
  const position = positionOf(test);
  const total = test.sharedBy ? 0 : asset?.batteryCount;
  const label = asset?.batteryLabels?.[position - 1];
  return total > 1 && position <= total
    ? joined([
        t('report:positionOf', { position, total }),
        label && `(${label})`,
      ])
    : positionText(t, test, asset);
}

function batteryFacts(t, subject) {
  const { test, asset, life } = subject;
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
      { label: t('report:code'), text: codeOfBattery(life, subject) },
      { text: test.newBattery && t('battery:newBattery') },
    ],
  };
}

function workFacts(t, { test, issuer }) {
  return {
    heading: t('report:test'),
    lead: t('report:number', { number: reportNumber(test) }),
    lines: [
      { label: t('report:job'), text: test.jobNumber },
      { label: t('report:technician'), text: technicianOf(test, issuer) },
      { text: testedByText(t, test, issuer) },
      { label: t('battery:fields.testerSerial'), text: test.testerSerial },
    ],
  };
}

export function testFacts(subject, context) {
  const columns = [customerFacts, assetFacts, batteryFacts, workFacts];
  return facts(
    columns.map(column => column(context.t, subject)),
    context,
  );
}
