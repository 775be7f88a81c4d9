export default function RoundScreen() {
  return null;
}
