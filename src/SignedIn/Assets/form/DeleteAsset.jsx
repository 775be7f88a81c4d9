import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../components/ui/Button.jsx';
import Dialog from '../../../components/ui/Dialog.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { selectTestsOfAsset } from '../../../Store/tests.js';

export default function DeleteAsset({ asset, onDelete }) {
  const { t } = useTranslation('fleet');
  const { tw } = useLook();
  const [asking, setAsking] = useState(false);
  const count = useSelector(
    state => selectTestsOfAsset(state, asset.id).length,
  );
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
        title={t('form.deleteTitle', { name: asset.name })}
        body={t(count ? 'form.deleteBody' : 'form.deleteNoTests', { count })}
        confirmLabel={t('common:delete')}
        onConfirm={onDelete}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
