export default function CaptureScreen() {
  return null;
}
