import WhoWillSee from '../../connections/WhoWillSee.jsx';
import GroupField from '../../groups/GroupField.jsx';

export default function AssetGroupField({ form }) {
  const { groupId } = form.values;
  const leftIds = form.isOfSavedAsset ? [form.startValues.groupId] : [];
  return (
    <GroupField
      value={groupId}
      leftIds={leftIds}
      onChange={id => form.set('groupId', id)}
    >
      <WhoWillSee groupIds={[groupId]} leftIds={leftIds} />
    </GroupField>
  );
}
