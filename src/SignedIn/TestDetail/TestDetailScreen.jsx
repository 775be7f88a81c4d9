export default function TestDetailScreen() {
  return null;
}
