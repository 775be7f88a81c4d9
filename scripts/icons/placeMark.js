import { MARK } from '../../src/look/mark.js';

// Centres the mark in a square.
export function placeMark({ side, markWidth }) {
  const scale = markWidth / MARK.width;
  return {
    scale,
    x: (side - markWidth) / 2,
    y: (side - MARK.height * scale) / 2,
  };
}
