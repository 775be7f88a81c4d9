import { dotted } from '../../../rules/words/dotted.js';
import { tenths } from '../../present/chartGeometry.js';
import { textWidth } from '../fitText.js';
import { chartSize, labelBelow, withRoom } from './chartFrame.js';

const LABEL_SIZE = 11;
const LABEL_WIDTH = 22;
const STEPS = [1, 5, 10, 20];

// A slot across the page for each of a standing's batteries, so that its charts line up.
export function positionAxis(batteries, context) {
  const { width, inset } = chartSize(context);
  const plot = { left: inset.left, right: width - inset.right };
  const pitch = (plot.right - plot.left) / batteries.length;
  const slots = batteries.map((battery, index) => ({
    ...battery,
    x: tenths(plot.left + (index + 0.5) * pitch),
  }));
  return { plot, pitch, slots };
}

// Round numbers, and in bold each battery that `standsOut`, with their `labels`, as far as there is room.
export function positionLabels({ pitch, slots }, standsOut, labels) {
  const nameOf = ({ position }) => {
    const named = dotted([position, labels?.[position - 1]]);
    return textWidth(named, LABEL_SIZE) < pitch ? named : position;
  };
  const step = STEPS.find(each => each * pitch >= LABEL_WIDTH);
  const round = slots.filter(
    ({ position }) => position === 1 || position % step === 0,
  );
  return withRoom([...slots.filter(standsOut), ...round], LABEL_WIDTH).map(
    slot =>
      labelBelow(nameOf(slot), {
        x: slot.x,
        kind: standsOut(slot) && 'figure',
      }),
  );
}
