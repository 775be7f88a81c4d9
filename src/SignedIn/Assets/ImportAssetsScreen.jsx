export default function ImportAssetsScreen() {
  return null;
}
