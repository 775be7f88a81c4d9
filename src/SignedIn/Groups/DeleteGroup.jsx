import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import DeleteButton from '../../components/ui/DeleteButton.jsx';
import { selectAssets } from '../../Store/assets.js';
import { deleteGroup } from '../../Store/groupEdits.js';

export default function DeleteGroup({ group, onDeleted }) {
  const { t } = useTranslation('groups');
  const dispatch = useDispatch();
  const count = useSelector(state => selectAssets(state, group.id).length);
  return (
    <DeleteButton
      label={t('form.delete')}
      title={t('form.deleteTitle', { name: group.name })}
      body={t(count ? 'form.deleteBody' : 'form.deleteEmpty', { count })}
      onConfirm={() => dispatch(deleteGroup(group.id))}
      onDeleted={onDeleted}
    />
  );
}
