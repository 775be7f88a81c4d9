import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../components/ui/Button.jsx';
import Dialog from '../../components/ui/Dialog.jsx';
import { modalGone } from '../../components/ui/modalGone.js';
import { useLook } from '../../context/LookContext.jsx';
import { selectAssets } from '../../Store/assets.js';
import { deleteGroup } from '../../Store/groupEdits.js';

export default function DeleteGroup({ group, onDeleted }) {
  const { t } = useTranslation('groups');
  const { tw } = useLook();
  const dispatch = useDispatch();
  const count = useSelector(state => selectAssets(state, group.id).length);
  const [asking, setAsking] = useState(false);

  async function confirm() {
    await dispatch(deleteGroup(group.id));
    setAsking(false);
    await modalGone();
    onDeleted();
  }

  return (
    <>
      <Button
        variant="dangerOutline"
        icon={Trash}
        label={t('form.delete')}
        onPress={() => setAsking(true)}
        style={tw`mt-3`}
      />
      <Dialog
        visible={asking}
        tone="bad"
        icon={Trash}
        title={t('form.deleteTitle', { name: group.name })}
        body={t(count ? 'form.deleteBody' : 'form.deleteEmpty', { count })}
        confirmLabel={t('common:delete')}
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
