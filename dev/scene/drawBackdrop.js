import { penFor, SANS, SCENE } from './pen.js';

const WHOLE = [-SCENE.width / 2, -SCENE.height / 2, SCENE.width, SCENE.height];

// The top of a battery in an engine bay.
export function drawBackdrop(context) {
  const pen = penFor(context);
  pen.box(pen.fade('#4A515B', '#23272D', [-360, -640, 360, 640]), WHOLE);
  pen.line('#1A1D21', 64, 'M-420 520 C-160 420 120 660 420 500');
  pen.line('#5B636E', 18, 'M-400 -590 C-100 -520 160 -660 400 -570');
  pen.box('#121417', [-340, -480, 680, 880], 28);
  pen.box('#262A30', [-322, -462, 644, 844], 20);
  pen.box('#1B1E23', [-290, -90, 580, 130], 18);
  for (let cell = 0; cell < 6; cell += 1) {
    pen.box('#3A4048', [-268 + cell * 92, -62, 74, 74], 37);
  }
  for (const [x, collar, sign] of [
    [-210, '#0B0C0E', '−'],
    [210, '#B91C1C', '+'],
  ]) {
    pen.box(collar, [x - 62, -420, 124, 124], 62);
    const lead = pen.fade('#E5E7EB', '#7C838D', [x - 30, -390, x + 30, -320]);
    pen.box(lead, [x - 36, -394, 72, 72], 36);
    pen.text(sign, [x, -210], { fill: '#565D67', font: `84px ${SANS}` });
  }
}

export function drawLighting(context, torch) {
  const light = context.createRadialGradient(0, 0, 160, 0, 0, 760);
  light.addColorStop(0, torch ? '#FFFBEB38' : '#0000000D');
  light.addColorStop(1, torch ? '#FFFBEB00' : '#00000080');
  penFor(context).box(light, WHOLE);
}
