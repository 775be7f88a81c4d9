import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DeleteButton from '../../../components/ui/DeleteButton.jsx';
import { selectTestsOfAsset } from '../../../Store/tests.js';

export default function DeleteAsset({ asset, onDelete }) {
  const { t } = useTranslation('assetForm');
  const tests = useSelector(state => selectTestsOfAsset(state, asset.id));
  const count = tests.filter(test => !test.sharedBy).length;
  return (
    <DeleteButton
      label={t('delete')}
      title={t('deleteTitle', { name: asset.name })}
      body={t(count ? 'deleteBody' : 'deleteNoTests', { count })}
      onConfirm={onDelete}
    />
  );
}
