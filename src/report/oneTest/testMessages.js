import { effectiveTime } from '../../../rules/history.js';
import { isSample } from '../../../rules/samples.js';
import { healthText } from '../../present/findings.js';
import { testedByText } from '../issuer.js';
import { labelled } from '../labelled.js';
import { mailOf, textOf } from '../mail.js';
import { dateOf } from '../resultText.js';

// The e-mail and the text message of a test's report. Both name every finding.
export function testMessages(subject, { title, words }, context) {
  const { test, issuer } = subject;
  const { battery, systems, faults } = words;
  const { t, format } = context;
  const origin = [
    isSample(test) && t('report:sample.body'),
    testedByText(t, test, issuer),
  ];
  const verdict = [
    labelled(t, t('battery:battery'), battery.word),
    labelled(t, t('battery:stateOfHealth'), healthText(test, context)),
  ];
  const faultLine = ({ word, reading }) => labelled(t, word, reading);
  const date = format.longDate(effectiveTime(test));
  return {
    mail: mailOf({
      ...subject,
      subject: title,
      paragraphs: [
        [t('report:mail.testAttached', { date }), ...origin],
        ...faults.map(fault => [faultLine(fault), fault.advice]),
        [
          ...verdict,
          ...systems.map(({ name, word }) => labelled(t, name, word)),
        ],
        [battery.advice],
      ],
    }),
    text: textOf({
      ...subject,
      lines: [
        `${title}, ${dateOf(test, context)}`,
        ...origin,
        ...faults.map(fault => `${faultLine(fault)}. ${fault.advice}`),
        ...verdict,
        battery.advice,
      ],
    }),
  };
}
