export default function RoundSummaryScreen() {
  return null;
}
