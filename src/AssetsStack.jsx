export default function AssetsStack() {
  return null;
}
