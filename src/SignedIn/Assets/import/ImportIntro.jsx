import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IMPORTED_FIELDS } from '../../../spreadsheet/readAssetRow.js';
import Card from '../../../components/ui/Card.jsx';
import EmptyState from '../../../components/ui/EmptyState.jsx';
import Pill from '../../../components/ui/Pill.jsx';
import SectionTitle from '../../../components/ui/SectionTitle.jsx';
import Text from '../../../components/ui/Text.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { MOST_ROWS } from '../../../spreadsheet/limits.js';

export default function ImportIntro() {
  const { t } = useTranslation('csv');
  const { tw } = useLook();
  return (
    <>
      <EmptyState
        icon={FileSpreadsheet}
        title={t('import.introTitle')}
        hint={t('import.introHint')}
      />
      <Card>
        <SectionTitle>{t('import.columnsTitle')}</SectionTitle>
        <View style={tw`flex-row flex-wrap gap-2`}>
          {IMPORTED_FIELDS.map(field => (
            <Pill
              key={field}
              label={t(`columns.${field}`)}
              tone={field === 'name' ? 'info' : 'neutral'}
            />
          ))}
        </View>
        <Text color="muted">
          {t('import.columnsHint', { most: MOST_ROWS })}
        </Text>
      </Card>
    </>
  );
}
