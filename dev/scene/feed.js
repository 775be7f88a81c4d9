import { barcodeImage } from './barcodes.js';
import { drawBackdrop, drawLighting } from './drawBackdrop.js';
import { drawLabel } from './drawLabel.js';
import { drawTester } from './drawTester.js';
import { SCENE } from './pen.js';

export const FRAME = { width: 900, height: 1600 };

function blankFrame() {
  return new OffscreenCanvas(FRAME.width, FRAME.height).getContext('2d', {
    willReadFrequently: true,
  });
}

function drawCentred(context, zoom, draw) {
  const scale = (zoom * FRAME.width) / SCENE.width;
  context.save();
  context.setTransform(scale, 0, 0, scale, FRAME.width / 2, FRAME.height / 2);
  draw();
  context.restore();
}

async function openScene(subject) {
  const context = blankFrame();
  context.imageSmoothingQuality = 'high';
  drawCentred(context, 1, () => drawBackdrop(context));
  if (subject) {
    const barcode = await barcodeImage(subject);
    const draw = subject.kind === 'tester' ? drawTester : drawLabel;
    drawCentred(context, 1, () => draw(context, subject, barcode));
  }
  return { picture: context.canvas, ...SCENE, moving: false, close() {} };
}

async function openWebcam() {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', height: 1080 },
  });
  const video = document.createElement('video');
  await Object.assign(video, { srcObject: stream, muted: true }).play();
  // A wide picture cropped to fill a tall screen would leave too little of it.
  const scale = SCENE.width / Math.min(video.videoWidth, video.videoHeight);
  return {
    picture: video,
    width: video.videoWidth * scale,
    height: video.videoHeight * scale,
    moving: true,
    close: () => stream.getTracks().forEach(track => track.stop()),
  };
}

// What the phone's lens sees of whatever is in front of it.
export async function openFeed(inView) {
  const { picture, width, height, moving, close } =
    inView?.kind === 'webcam' ? await openWebcam() : await openScene(inView);

  function paint(context, { zoom = 1, torch = false } = {}) {
    context.fillRect(0, 0, FRAME.width, FRAME.height);
    drawCentred(context, zoom, () =>
      context.drawImage(picture, -width / 2, -height / 2, width, height),
    );
    drawCentred(context, 1, () => drawLighting(context, torch));
  }
  return { paint, moving, close };
}

export async function takePicture(inView) {
  const context = blankFrame();
  const feed = await openFeed(inView);
  feed.paint(context);
  feed.close();
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}
