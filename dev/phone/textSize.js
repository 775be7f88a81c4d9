import { Dimensions } from 'react-native';
import { TYPE_SIZES } from '../../src/look/tokens.js';
import { world } from '../world.js';

// Up to this size all of the app's text grows alike, so a style sheet can do what a phone does.
const LARGE = 1.3;
// The header, the tab bar and the health ring keep their size on a phone too.
const FIXED =
  '[aria-level="1"], [aria-level="1"] + *, [role="tab"] *, [role="img"] *';

const ruleFor = ([size, lineHeight]) => `
  [style*="font-size: ${size}px"]:not(${FIXED}) {
    font-size: ${size * LARGE}px !important;
    line-height: ${lineHeight * LARGE}px !important;
  }`;

function enlargeText() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(Object.values(TYPE_SIZES).map(ruleFor).join(''));
  document.adoptedStyleSheets.push(sheet);

  // A browser has no text setting, so react-native-web always reports 1.
  const { get } = Dimensions;
  Dimensions.get = name => Object.assign(get(name), { fontScale: LARGE });
}

// As on Android, a change of text size restarts the app.
export function followTextSize() {
  const { textSize } = world.read();
  if (textSize === 'large') {
    enlargeText();
  }
  world.subscribe(next => next.textSize !== textSize && location.reload());
}
