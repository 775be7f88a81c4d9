import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ExportSheet from '../../../components/export/ExportSheet.jsx';
import MenuRow from '../../../components/ui/MenuRow.jsx';
import { modalGone } from '../../../components/ui/modalGone.js';
import Rows from '../../../components/ui/Rows.jsx';
import Sheet from '../../../components/ui/Sheet.jsx';
import { EXPORT_SUBJECTS } from '../../../Store/files/exporting.js';
import { selectChosenGroupId } from '../../../Store/groups.js';

export default function FilesSheet({ visible, onClose }) {
  const { t } = useTranslation('csv');
  const navigation = useNavigation();
  const groupId = useSelector(selectChosenGroupId);
  const [exporting, setExporting] = useState(null);

  async function openExport(subject) {
    onClose();
    await modalGone();
    setExporting(subject);
  }

  return (
    <>
      <Sheet visible={visible} title={t('title')} onClose={onClose}>
        <Rows>
          <MenuRow
            icon={FileUp}
            title={t('import.title')}
            subtitle={t('import.hint')}
            onPress={() => {
              onClose();
              navigation.navigate('ImportAssets');
            }}
          />
          {EXPORT_SUBJECTS.map(subject => (
            <MenuRow
              key={subject}
              icon={FileDown}
              title={t(`export.${subject}.title`)}
              subtitle={t(`export.${subject}.hint`)}
              onPress={() => openExport(subject)}
            />
          ))}
        </Rows>
      </Sheet>
      {exporting && (
        <ExportSheet
          subject={exporting}
          groupId={groupId}
          onClose={() => setExporting(null)}
        />
      )}
    </>
  );
}
