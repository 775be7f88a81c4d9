import { symmetryOf } from './finders.js';
import { ANCHOR_INSET, finderPatterns } from './fixedPatterns.js';
import { moved } from './geometry.js';
import { meanMatch } from './matchPatterns.js';
import { samplerOf } from './picture.js';

// Blur, noise or the gaps between an LCD's dots can break up a finder's stripes. Its core
// still shows as a spot in a picture shrunk to about one pixel a module.

const MIN_SYMMETRY = 0.65;
const MIN_MATCH = 0.55;
// Ranks a good match with a finder whose stripes show in three directions.
const BASE_SCORE = 0.6;
const TURNS = 4;
const TURN = Math.PI / 2 / TURNS;
// Module widths in the picture of twice the spots' scale.
const UNITS = [1.6, 2, 2.5, 3.1];
const PROBE_UNIT = 1.8;
// A lone finder is matched as the top-left one of a square code, whose size is of no account.
const SIZE = 21;
const FINDER = finderPatterns(SIZE).slice(0, 1);

function matchSquare(brightnessAt, spot, unit, angle) {
  const span = SIZE - 2 * ANCHOR_INSET;
  const across = { x: unit * Math.cos(angle), y: unit * Math.sin(angle) };
  const down = { x: -across.y, y: across.x };
  const right = moved(spot, across, span);
  const anchors = [
    spot,
    right,
    moved(spot, down, span),
    moved(right, down, span),
  ];
  const match = meanMatch(
    { brightnessAt, anchors, size: SIZE, polarity: spot.polarity },
    FINDER,
  );
  return { unit, angle, chords: [across, down], match };
}

const better = (first, second) => (second.match > first.match ? second : first);

// Tries a finder on the spot at several sizes and angles. Gives a scored finder, or null.
export function finderAround(detailed, spot) {
  const brightnessAt = samplerOf(detailed);
  let best = { match: -1 };
  for (const unit of UNITS) {
    for (let turn = 0; turn < TURNS; turn++) {
      best = better(best, matchSquare(brightnessAt, spot, unit, turn * TURN));
    }
  }
  for (const [growth, turn] of [
    [1, 0.35],
    [1, -0.35],
    [1.08, 0],
    [0.93, 0],
  ]) {
    best = better(
      best,
      matchSquare(
        brightnessAt,
        spot,
        best.unit * growth,
        best.angle + turn * TURN,
      ),
    );
  }
  const { x, y, polarity } = spot;
  const { chords, unit, match } = best;
  return match > MIN_MATCH
    ? { x, y, polarity, chords, unit, score: BASE_SCORE + match }
    : null;
}

// The lowest point of the parabola through three neighbours, from the middle one.
const vertexOf = (before, middle, after) =>
  (before - after) / (2 * (before + after - 2 * middle));

// Dark and light spots whose surroundings in `detailed`, at twice the scale, are symmetric. Best first.
export function findSpots({ data, width, height }, detailed, noise) {
  const brightnessAt = samplerOf(detailed);
  const ring = [2, 2 * width, 2 * width + 2, 2 * width - 2];
  const spots = [];
  let inspected = 0;
  function inspect(at, polarity) {
    const limit = data[at] * polarity + noise;
    for (let index = 0; index < ring.length; index++) {
      if (
        data[at + ring[index]] * polarity <= limit ||
        data[at - ring[index]] * polarity <= limit
      ) {
        return;
      }
    }
    inspected += 1;
    const x =
      2 * ((at % width) + 0.5 + vertexOf(data[at - 1], data[at], data[at + 1]));
    const y =
      2 *
      (Math.floor(at / width) +
        0.5 +
        vertexOf(data[at - width], data[at], data[at + width]));
    const symmetry = symmetryOf(brightnessAt, {
      x,
      y,
      unitX: PROBE_UNIT,
      unitY: PROBE_UNIT,
    });
    if (symmetry > MIN_SYMMETRY) {
      spots.push({ x, y, polarity, symmetry });
    }
  }
  for (let row = 2; row < height - 2; row++) {
    for (let at = row * width + 2, end = at + width - 4; at < end; at++) {
      const value = data[at];
      if (value < data[at - 1]) {
        if (
          value <= data[at + 1] &&
          value < data[at - width] &&
          value <= data[at + width]
        ) {
          inspect(at, 1);
        }
      } else if (
        value > data[at + 1] &&
        value >= data[at - width] &&
        value > data[at + width]
      ) {
        inspect(at, -1);
      }
    }
  }
  return { spots: spots.sort((a, b) => b.symmetry - a.symmetry), inspected };
}
