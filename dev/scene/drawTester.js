import { readTesterCode } from '../../rules/testerCode.js';
import { MONO, penFor, SANS } from './pen.js';

const LCD_INK = '#1B2416';
const LCD_TEXT = { fill: LCD_INK, font: `bold 24px ${MONO}` };

function summaryOf(text) {
  const { ok, reading } = readTesterCode(text);
  return ok ? `${reading.ocv.toFixed(2)}V   ${reading.measuredCca}A` : '- - -';
}

export function drawTester(context, { text }, barcode) {
  const pen = penFor(context);
  context.rotate(0.035);
  pen.line('#0B0C0E', 24, 'M-36 -360 C-40 -520 -210 -560 -224 -380');
  pen.line('#C62828', 24, 'M36 -360 C40 -520 190 -560 198 -390');

  pen.box('#00000059', [-246, -340, 520, 900], 76);
  const boot = pen.fade('#F9B625', '#C9780B', [-256, -360, 256, 540]);
  pen.box(boot, [-256, -364, 512, 900], 72);
  pen.box('#202328', [-230, -338, 460, 848], 52);
  pen.text('BATTERY TESTER', [0, -280], {
    fill: '#E5E7EB',
    font: `28px ${SANS}`,
  });

  pen.box('#0B0C0E', [-208, -250, 416, 500], 18);
  const lcd = pen.fade('#CBDDB4', '#AFC598', [-190, -230, 190, 230]);
  pen.box(lcd, [-194, -236, 388, 472], 8);
  pen.text('SCAN RESULT', [0, -194], LCD_TEXT);
  pen.text(summaryOf(text), [0, 212], LCD_TEXT);

  ['▲', 'OK', '▼'].forEach((key, index) => {
    const x = (index - 1) * 136;
    pen.box(index === 1 ? '#0F766E' : '#3B4048', [x - 58, 290, 116, 80], 24);
    pen.text(key, [x, 340], { fill: '#F3F4F6', font: `28px ${SANS}` });
  });
  pen.text('6 V / 12 V · 100–3000 CCA', [0, 446], {
    fill: '#8B929C',
    font: `20px ${SANS}`,
  });

  context.globalCompositeOperation = 'multiply';
  context.globalAlpha = 0.88;
  context.drawImage(barcode, -150, -150, 300, 300);
}
