export default function EditAssetScreen() {
  return null;
}
