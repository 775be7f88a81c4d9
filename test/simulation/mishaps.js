import { DAY_MS } from '../../rules/standing/history.js';
import { signOut } from '../../src/Store/account/session.js';
import { networkError, never } from '../network.js';

const answer = (status, data) => ({ status, data, headers: {} });

function cutOff() {
  throw networkError();
}

// Loses, repeats and delays about four requests in ten.
export function unreliableLink({ time, dice }) {
  const later = send => time.after(dice.below(60_000), send);
  const faults = [
    cutOff,
    never,
    send => send().then(cutOff),
    send => send().then(never),
    send => later(send) && never(),
    send => later(send) && send(),
    send => time.sleep(dice.below(9000)).then(send),
    send => send().finally(() => time.sleep(dice.below(9000))),
    () => answer(500, ''),
    () => answer(200, '<html>Guest Wi-Fi</html>'),
  ];
  return async send => (dice.chance(0.4) ? dice.pick(faults)(send) : send());
}

function faultSoon(phone, dice, fault) {
  let callsLeft = dice.below(4);
  phone.fault = () => (callsLeft-- === 0 ? fault : null);
}

// What happens to a phone, as [weight, act].
export const MISHAPS = [
  [6, (phone, { dice }) => phone.setOnline(dice.chance(0.65))],
  [2, (phone, { dice }) => phone.setForeground(dice.chance(0.7))],
  [2, phone => phone.start()],
  [
    4,
    (phone, { dice }) => faultSoon(phone, dice, dice.pick(['before', 'after'])),
  ],
  [2, (phone, { dice }) => faultSoon(phone, dice, 'fail')],
  [
    1,
    phone => {
      const { link } = phone;
      phone.link = async () => {
        phone.link = link;
        return answer(401, { error: { code: 'signed_out' } });
      };
    },
  ],
];

function resetClock(phone, { dice }) {
  phone.clockWasReset = true;
  phone.skewMs =
    dice.pick([1, -1]) * dice.pick([0, 3000, 120_000, DAY_MS, 1800 * DAY_MS]);
}

// Each history has one of these as well. They are kept apart because a sign-out rightly erases
// the copy that a restored server needs, and only steady clocks show which entry was the last.
export const TROUBLES = {
  signOuts: [[2, phone => phone.dispatch(signOut())]],
  wrongClocks: [[4, resetClock]],
  serverRestores: [
    [1, (phone, world) => (world.backup = world.server.backUp())],
    [2, (phone, { server, backup }) => server.restore(backup)],
  ],
};
