import { effectiveTime } from '../../../rules/standing/history.js';
import { isSample } from '../../../rules/samples.js';
import { healthText } from '../../present/findings.js';
import { testedByText } from '../issuer.js';
import { labelled } from '../labelled.js';
import { mailOf, textOf } from '../mail.js';
import { dateOf } from '../resultText.js';

// The e-mail and the text message of a test's report. Both name every finding.
export function testMessages(subject, { title, words }, context) {
  const { test, issuer } = subject;
  const { headline, battery, systems, faults, stillOpen } = words;
  const { t, format } = context;
  const origin = [
    isSample(test) && t('report:sample.body'),
    testedByText(t, test, issuer),
  ];
  const ofBattery = [
    labelled(t, t('battery:battery'), battery.word),
    labelled(t, t('battery:stateOfHealth'), healthText(test, context)),
  ];
  const ofSystems = systems.map(({ name, word }) => labelled(t, name, word));
  const ofFaults = faults.map(({ word, reading, advice }) => [
    labelled(t, word, reading),
    advice,
  ]);
  const ofAsset = stillOpen ? [`${stillOpen.title}.`, stillOpen.body] : [];
  // Each leads with what the page's headline does.
  const inOrder = verdict =>
    headline.sign === battery.sign
      ? [verdict, ...ofFaults]
      : [...ofFaults, verdict];
  const date = format.longDate(effectiveTime(test));
  return {
    mail: mailOf({
      ...subject,
      subject: title,
      paragraphs: [
        [t('report:mail.testAttached', { date }), ...origin],
        ...inOrder([...ofBattery, ...ofSystems, battery.advice]),
        ofAsset,
      ],
    }),
    text: textOf({
      ...subject,
      lines: [
        `${title}, ${dateOf(test, context)}`,
        ...origin,
        ...inOrder([...ofBattery, battery.advice]).flat(),
        ...ofAsset,
      ],
    }),
  };
}
