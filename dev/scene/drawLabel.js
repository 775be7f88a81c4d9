import { SYMBOLOGIES } from './barcodes.js';
import { MONO, penFor, SANS } from './pen.js';

const INK = '#15171A';
const BARS_HEIGHT = 120;

const LABELS = {
  vin: {
    surface: ['#5B7FA8', '#2C4566'],
    band: INK,
    title: 'VEHICLE IDENTIFICATION',
    smallPrint: 'GVWR 4100 KG (9040 LB)   TYPE: TRUCK',
    barsWidth: 430,
  },
  battery: {
    surface: ['#30343B', '#14161A'],
    band: '#B91C1C',
    title: 'HEAVY DUTY BATTERY',
    smallPrint: 'LEAD-ACID · KEEP UPRIGHT · RECYCLE',
    barsWidth: 330,
  },
  asset: {
    surface: ['#8A929C', '#4A515A'],
    band: '#0F766E',
    title: 'SCAN TO TEST',
    smallPrint: 'VOLTMARK',
    barsWidth: BARS_HEIGHT,
  },
};

function drawBars(context, barcode, symbology, barsWidth) {
  const { linear } = SYMBOLOGIES[symbology];
  const fit = Math.min(barsWidth / barcode.width, BARS_HEIGHT / barcode.height);
  const width = linear ? barsWidth : barcode.width * fit;
  const height = linear ? BARS_HEIGHT : barcode.height * fit;
  context.globalCompositeOperation = 'multiply';
  context.drawImage(barcode, -width / 2, -height / 2, width, height);
}

export function drawLabel(context, subject, barcode) {
  const { kind, text, symbology, caption = text } = subject;
  const { surface, band, title, smallPrint, barsWidth } = LABELS[kind];
  const pen = penFor(context);
  context.rotate(-0.015);
  pen.box(
    pen.fade(...surface, [-300, -600, 300, 600]),
    [-400, -680, 800, 1360],
  );
  for (const y of [-330, 320]) {
    pen.line('#00000040', 14, `M-400 ${y} Q0 ${y - 40} 400 ${y}`);
    pen.line('#FFFFFF26', 4, `M-400 ${y + 10} Q0 ${y - 30} 400 ${y + 10}`);
  }

  pen.box('#00000040', [-258, -170, 528, 356], 16);
  pen.box('#F7F6F1', [-264, -178, 528, 356], 14);
  pen.box(band, [-264, -178, 528, 70], [14, 14, 0, 0]);
  pen.text(title, [0, -133], { fill: '#FFFFFF', font: `27px ${SANS}` });
  pen.text(caption, [0, 102], {
    fill: INK,
    font: `bold 28px ${MONO}`,
    maxWidth: 460,
  });
  pen.text(smallPrint, [0, 152], { fill: '#52565C', font: `16px ${SANS}` });
  drawBars(context, barcode, symbology, barsWidth);
}
