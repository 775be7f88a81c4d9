import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button.jsx';
import Text from '../../../components/ui/Text.jsx';
import SheetList from './SheetList.jsx';
import { useAssetRows } from './useAssetRows.js';

export default function CoveredAssets({ share, onDone }) {
  const { t } = useTranslation('sharing');
  return (
    <SheetList
      {...useAssetRows(share)}
      above={<Text color="muted">{t('choice.listHint')}</Text>}
    >
      <Button variant="secondary" label={t('choice.done')} onPress={onDone} />
    </SheetList>
  );
}
