export default function AssetHistoryScreen() {
  return null;
}
