export default function EditTestScreen() {
  return null;
}
