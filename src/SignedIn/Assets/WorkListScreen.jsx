export default function WorkListScreen() {
  return null;
}
