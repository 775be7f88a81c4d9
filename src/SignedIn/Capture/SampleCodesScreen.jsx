export default function SampleCodesScreen() {
  return null;
}
