// Draws the app icons and launch marks of both platforms: `node scripts/icons/draw.js`.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Path2D, PathOp, StrokeCap, StrokeJoin } from '@napi-rs/canvas';
import { MARK } from '../../src/look/mark.js';
import { COLORS } from '../../src/look/tokens.js';
import { PROJECT_ROOT } from '../reactNativeCli.js';
import { toPng } from './toPng.js';
import { toVectorDrawable } from './toVectorDrawable.js';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Voltmark/Images.xcassets';
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
// As on the app's own first screen, so that nothing moves when it takes over.
const LAUNCH_MARK_WIDTH = 136;

// With no name beside it, the battery needs its signs, or it reads as a calendar.
const SIGNS = {
  color: 'white',
  path: 'M31 29h14M125 29h14M132 22v14',
  lineWidth: 4,
};
const ICON_PARTS = [...MARK.parts, SIGNS];
const GROUND = [COLORS.light['brand-mist'], COLORS.light['brand-page']];
const { white, black } = COLORS.light;

const painted = (parts, theme) =>
  parts.map(part => ({ ...part, color: COLORS[theme][part.color] }));
const icon = { ground: GROUND, parts: painted(ICON_PARTS, 'light') };

// For icons that the system tints: one shape, with the lines cut out of it.
function silhouette() {
  const shape = new Path2D();
  for (const part of ICON_PARTS) {
    const outline = new Path2D(part.path);
    if (part.lineWidth) {
      outline.stroke({
        width: part.lineWidth,
        cap: StrokeCap.Round,
        join: StrokeJoin.Round,
      });
    }
    shape.op(outline, part.lineWidth ? PathOp.Difference : PathOp.Union);
  }
  return [{ color: white, path: shape.toSVGString() }];
}

function write(file, content) {
  const target = path.join(PROJECT_ROOT, file);
  mkdirSync(path.dirname(target), { recursive: true });
  writeFileSync(target, content);
}

// A launcher may crop an adaptive icon to the middle 66 of its 108 dp.
const adaptive = { side: 108, markWidth: 48 };
const layers = {
  background: { ground: GROUND, parts: [] },
  foreground: { parts: icon.parts },
};
for (const [name, layer] of Object.entries(layers)) {
  write(
    `${ANDROID}/drawable/ic_launcher_${name}.xml`,
    toVectorDrawable({ ...adaptive, ...layer }),
  );
}
write(
  `${ANDROID}/drawable-xxxhdpi/ic_launcher_monochrome.png`,
  toPng({
    side: adaptive.side * 4,
    markWidth: adaptive.markWidth * 4,
    parts: silhouette(),
  }),
);

// Android 7 has no adaptive icons.
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  write(
    `${ANDROID}/mipmap-${density}/ic_launcher.png`,
    toPng({
      side: 48 * scale,
      markWidth: 31 * scale,
      radius: 10 * scale,
      ...icon,
    }),
  );
}

// Xcode makes every smaller size from these.
const appearances = {
  light: icon,
  dark: { parts: painted(ICON_PARTS, 'dark') },
  tinted: { ground: [black, black], parts: silhouette() },
};
for (const [name, look] of Object.entries(appearances)) {
  write(
    `${IOS}/AppIcon.appiconset/${name}.png`,
    toPng({ side: 1024, markWidth: 720, ...look }),
  );
}

for (const theme of ['light', 'dark']) {
  const parts = painted(MARK.parts, theme);
  const markAt = scale => ({
    side: LAUNCH_MARK_WIDTH * scale,
    markWidth: LAUNCH_MARK_WIDTH * scale,
    parts,
  });
  const folder = theme === 'dark' ? 'drawable-night' : 'drawable';
  write(`${ANDROID}/${folder}/launch_mark.xml`, toVectorDrawable(markAt(1)));
  for (const scale of [2, 3]) {
    write(
      `${IOS}/LaunchMark.imageset/${theme}@${scale}x.png`,
      toPng(markAt(scale)),
    );
  }
}
