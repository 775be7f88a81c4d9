import GroupField from '../../groups/GroupField.jsx';

export default function AssetGroupField({ form }) {
  return (
    <GroupField
      value={form.values.groupId}
      onChange={groupId => form.set('groupId', groupId)}
    />
  );
}
