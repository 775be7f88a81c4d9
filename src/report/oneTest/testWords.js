import { batteryStatusOf, measured } from '../../../rules/standing/findings.js';
import { DAY_MS, effectiveTime } from '../../../rules/standing/history.js';
import { describeFinding, statusWord } from '../../present/findings.js';
import { stillOpenNotice } from '../../present/rowSummaries.js';
import { verdictWord } from '../../present/wording.js';
import { customerAdvice } from '../customerAdvice.js';
import { joined, labelled } from '../labelled.js';
import { SYSTEMS_SHOWN } from '../resultText.js';

function batteryWords(subject, advice, context) {
  const { test, findings, intervalDays } = subject;
  const { t, format } = context;
  const finding = findings.find(({ position }) => position) ?? { type: 'good' };
  const { type } = finding;
  const why =
    type === 'watch' &&
    `${describeFinding(finding, subject, context).reading}.`;
  const next =
    type === 'good' &&
    intervalDays > 0 &&
    t('customer:nextTest', {
      date: format.date(effectiveTime(test) + intervalDays * DAY_MS),
    });
  return {
    sign: type,
    word: type === 'watch' ? t('report:goodButWatch') : statusWord(t, type),
    advice: joined([why, advice.of(finding), next]),
  };
}

function systemWords(system, test, advice, t) {
  const verdict = test[`${system}Verdict`];
  const name = t(`battery:${system}System`);
  return measured(system, test) || verdict === 'not_tested'
    ? {
        name,
        verdict,
        word: verdictWord(t, verdict),
        advice: advice.ofSystem(system),
      }
    : {
        name,
        verdict: 'not_tested',
        word: t('report:checks.skipped'),
        advice: t('customer:notJudged'),
      };
}

// A good battery is not the news when starting or charging is at fault.
function headlineOf({ test, findings }, battery, t) {
  const faults = findings.filter(({ position }) => !position);
  const heading = t('battery:battery');
  if (batteryStatusOf(test) !== 'good' || faults.length === 0) {
    return { ...battery, heading, title: battery.word };
  }
  return {
    sign: faults[0].type,
    heading: labelled(t, heading, battery.word),
    title: faults.map(({ type }) => statusWord(t, type)).join(' · '),
    advice: joined([t('customer:notTheBattery'), battery.advice]),
  };
}

// What one test found, for its page, its e-mail and its text message.
export function testWords(subject, context) {
  const { t } = context;
  const { test } = subject;
  const advice = customerAdvice(test, subject, t);
  const battery = batteryWords(subject, advice, context);
  return {
    battery,
    headline: headlineOf(subject, battery, t),
    systems: SYSTEMS_SHOWN.map(system => systemWords(system, test, advice, t)),
    faults: subject.findings
      .filter(({ position }) => !position)
      .map(finding => ({
        ...describeFinding(finding, subject, context),
        advice: advice.of(finding),
      })),
    cautions: advice.cautions,
    stillOpen: stillOpenNotice(t, subject.stillOpen, subject.asset),
  };
}
