import { useNavigation } from '@react-navigation/native';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import Share2 from 'lucide-react-native/icons/share-2';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/ui/Button.jsx';
import Card from '../../../components/ui/Card.jsx';
import ErrorNotice from '../../../components/ui/ErrorNotice.jsx';
import MenuRow from '../../../components/ui/MenuRow.jsx';
import Notice from '../../../components/ui/Notice.jsx';
import ProgressBar from '../../../components/ui/ProgressBar.jsx';
import Sheet from '../../../components/ui/Sheet.jsx';
import { useDevice } from '../../../context/DeviceContext.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { useAction } from '../../../hooks/useAction.js';
import { exportCsv } from '../../../Store/csvFiles.js';
import { selectAssetCount } from '../../../Store/fleet.js';
import { selectTestCount } from '../../../Store/wholeFleet.js';

function Export({ what, icon, selectCount }) {
  const { t } = useTranslation('csv');
  const { tw } = useLook();
  const { files, sharing } = useDevice();
  const dispatch = useDispatch();
  const count = useSelector(selectCount);
  const [saved, setSaved] = useState(false);
  const [progress, setProgress] = useState(null);

  function writeFile() {
    setSaved(false);
    return dispatch(exportCsv(what, t, setProgress)).finally(() =>
      setProgress(null),
    );
  }
  const share = useAction(async () => sharing.shareFile(await writeFile()));
  const save = useAction(async () =>
    setSaved(await files.save(await writeFile())),
  );

  const button = (way, action, wayIcon) => (
    <Button
      variant="secondary"
      icon={wayIcon}
      label={t(`export.${way}`)}
      aria-label={t(`export.${what}.${way}`)}
      busy={action.busy}
      onPress={action.run}
      style={tw`min-w-[45%] shrink grow`}
    />
  );

  return (
    <Card flush>
      <MenuRow
        icon={icon}
        tone={count ? 'info' : 'neutral'}
        title={t(`export.${what}.title`)}
        subtitle={t(`export.${what}.${count ? 'count' : 'none'}`, { count })}
      />
      {count > 0 && (
        <View style={tw`gap-2 px-4 pb-3 pt-1`}>
          <ErrorNotice error={share.error ?? save.error} />
          {progress !== null && (
            <ProgressBar
              progress={progress}
              label={t(`export.${what}.title`)}
            />
          )}
          {saved && (
            <Notice role="status" tone="good" title={t('export.saved')} />
          )}
          <View style={tw`flex-row flex-wrap gap-2`}>
            {button('share', share, Share2)}
            {button('save', save, Download)}
          </View>
        </View>
      )}
    </Card>
  );
}

export default function FilesSheet({ visible, onClose }) {
  const { t } = useTranslation('csv');
  const navigation = useNavigation();

  return (
    <Sheet visible={visible} title={t('title')} onClose={onClose}>
      <Card flush>
        <MenuRow
          icon={FileUp}
          title={t('import.title')}
          subtitle={t('import.hint')}
          onPress={() => {
            onClose();
            navigation.navigate('ImportAssets');
          }}
        />
      </Card>
      <Export what="tests" icon={BatteryFull} selectCount={selectTestCount} />
      <Export what="assets" icon={Truck} selectCount={selectAssetCount} />
    </Sheet>
  );
}
