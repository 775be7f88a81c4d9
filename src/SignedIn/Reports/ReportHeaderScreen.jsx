export default function ReportHeaderScreen() {
  return null;
}
