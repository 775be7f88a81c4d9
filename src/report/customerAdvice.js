import { advise } from '../../rules/advice.js';
import { isStandby } from '../../rules/assetKinds.js';
import { systemOf } from '../../rules/standing/findings.js';

function watchKeys({ test, position, reasons }, { batteries }) {
  const side =
    test.ocv > batteries[position - 1].peers.medianV ? 'above' : 'below';
  // A fall explains why it is weaker than the others.
  const health = reasons.find(reason => reason !== 'voltage');
  return [
    health,
    reasons.includes('voltage') && side,
    health ? 'plan' : 'check',
  ]
    .filter(Boolean)
    .map(key => `watch.${key}`);
}

// The advice of rules/advice.js in a customer's words: what it means, and what to have done.
// `standing` is that of the test's visit or a later one, where the test has an asset.
export function customerAdvice(test, { asset, standing }, t) {
  const advice = advise(test, asset?.kind, standing);
  const context = isStandby(asset?.kind) ? 'standby' : undefined;
  const say = (...keys) =>
    keys.map(key => t(`customer:${key}`, { context })).join(' ');
  const ofSystem = system => say(`${system}.${advice[system]}`);

  // Of a finding, or of {type: 'good'}.
  function of(finding) {
    const { type } = finding;
    const system = systemOf(type);
    if (system) {
      return ofSystem(system);
    }
    if (type === 'watch') {
      return say(...watchKeys(finding, standing));
    }
    return type === 'check_setting'
      ? say('cautions.voltageSetting')
      : say(...advice.battery.map(key => `battery.${key}`));
  }

  // A wrong 6/12 V setting is a finding, so it is not said again here.
  const cautions = advice.cautions
    .filter(key => key !== 'voltageSetting')
    .map(key => ({
      title: t(`battery:cautions.${key}.title`),
      body: say(`cautions.${key}`),
      tone: 'warn',
    }));

  return { of, ofSystem, cautions };
}
