export default function ReportPreviewScreen() {
  return null;
}
