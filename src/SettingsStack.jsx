export default function SettingsStack() {
  return null;
}
