export default function ConnectionsStack() {
  return null;
}
