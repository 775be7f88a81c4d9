import { XMLBuilder } from 'fast-xml-parser';
import { placeMark } from './placeMark.js';

const attributes = values =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [`@_android:${name}`, value]),
  );

function groundPath(side, [startColor, endColor]) {
  return {
    ...attributes({ pathData: `M0 0h${side}v${side}H0z` }),
    'aapt:attr': {
      '@_name': 'android:fillColor',
      gradient: attributes({
        type: 'linear',
        startX: 0,
        startY: side,
        endX: side,
        endY: 0,
        startColor,
        endColor,
      }),
    },
  };
}

function markGroup(size, parts) {
  const { scale, x, y } = placeMark(size);
  return {
    ...attributes({
      scaleX: scale.toFixed(4),
      scaleY: scale.toFixed(4),
      translateX: x,
      translateY: y.toFixed(2),
    }),
    path: parts.map(({ path, color, lineWidth }) =>
      attributes({
        pathData: path,
        ...(lineWidth
          ? {
              strokeColor: color,
              strokeWidth: lineWidth,
              strokeLineCap: 'round',
              strokeLineJoin: 'round',
            }
          : { fillColor: color }),
      }),
    ),
  };
}

export function toVectorDrawable({ side, markWidth, ground, parts }) {
  const vector = {
    '@_xmlns:android': 'http://schemas.android.com/apk/res/android',
    ...attributes({
      width: `${side}dp`,
      height: `${side}dp`,
      viewportWidth: side,
      viewportHeight: side,
    }),
    ...(ground && {
      '@_xmlns:aapt': 'http://schemas.android.com/aapt',
      path: groundPath(side, ground),
    }),
    ...(parts.length > 0 && { group: markGroup({ side, markWidth }, parts) }),
  };
  return new XMLBuilder({
    ignoreAttributes: false,
    format: true,
    suppressEmptyNode: true,
  }).build({ vector });
}
