import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  namesOf,
  useAudience,
} from '../../components/connections/useAudience.js';
import DeleteButton from '../../components/ui/DeleteButton.jsx';
import { useUndoToast } from '../../components/ui/useUndoToast.js';
import { selectAssets } from '../../Store/assets.js';
import { deleteGroup, restoreGroup } from '../../Store/edits/groupEdits.js';

export default function DeleteGroup({ group, onDeleted }) {
  const { t } = useTranslation('groups');
  const dispatch = useDispatch();
  const count = useSelector(state => selectAssets(state, group.id).length);
  const offerUndo = useUndoToast();
  const names = namesOf(useAudience().lost([group.id], []));
  const consequences = [
    t(count ? 'form.deleteBody' : 'form.deleteEmpty', { count }),
    count > 0 && names && t('sharing:groupWillLeave', { names }),
  ];

  function leave() {
    onDeleted();
    offerUndo(t('form.deleted'), () => dispatch(restoreGroup(group.id)));
  }

  return (
    <DeleteButton
      label={t('form.delete')}
      title={t('form.deleteTitle', { name: group.name })}
      body={consequences.filter(Boolean).join(' ')}
      onConfirm={() => dispatch(deleteGroup(group.id))}
      onDeleted={leave}
    />
  );
}
