import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { PINNED_GROWTH } from '../../look/textScale.js';
import { deliverReport } from '../../report/flows.js';
import ActionTile from '../ui/ActionTile.jsx';
import ErrorNotice from '../ui/ErrorNotice.jsx';
import ProgressBar from '../ui/ProgressBar.jsx';

const ICONS = {
  share: Share2,
  mail: Mail,
  text: MessageSquareText,
  print: Printer,
  save: Download,
};
const WHILE_CHOOSING_AN_APP_MS = 12_000;
// Screen widths, at the usual text size.
const EQUAL_TILES_FROM = 375;
const ONE_ROW_FROM = 320;
// Icons stay level when one label takes two lines.
const IN_ONE_ROW = 'min-w-12 justify-start pt-2.5';

// On a narrow screen each tile is as wide as its word, and only "Save PDF" can take two lines.
function tileClasses(way, room) {
  if (room >= EQUAL_TILES_FROM) {
    return `${IN_ONE_ROW} basis-0 px-0`;
  }
  return room >= ONE_ROW_FROM
    ? `${IN_ONE_ROW} basis-auto px-0.5 ${way === 'save' ? 'shrink' : 'shrink-0'}`
    : 'basis-1/4 px-0';
}

export default function ReportTiles({ build, texts }) {
  const { t } = useTranslation('report');
  const { tw } = useLook();
  const { width, fontScale } = useWindowDimensions();
  const device = useDevice();
  const toast = useToast();
  const [lastWay, setLastWay] = useState(null);
  const [progress, setProgress] = useState(null);

  const { run, busy, error } = useAction(async way => {
    setLastWay(way);
    setProgress(null);
    const report = await build({ onProgress: setProgress });
    const { saved } = await deliverReport(way, report, device, recipient =>
      toast({
        message: t('device:recipientCopied', { recipient }),
        durationMs: WHILE_CHOOSING_AN_APP_MS,
      }),
    );
    if (saved) {
      toast({ message: t('saved') });
    }
  });

  const ways = Object.keys(ICONS).filter(way => texts || way !== 'text');
  const room = width / Math.min(fontScale, PINNED_GROWTH);
  return (
    <View style={tw`gap-2`}>
      <ErrorNotice error={error} onRetry={() => run(lastWay)} />
      {busy && progress !== null && (
        <ProgressBar progress={progress} label={t('making')} />
      )}
      <View style={[tw`flex-row gap-1`, room < ONE_ROW_FROM && tw`flex-wrap`]}>
        {ways.map(way => (
          <ActionTile
            key={way}
            label={t(`actions.${way}`)}
            icon={ICONS[way]}
            busy={busy && way === lastWay}
            disabled={busy}
            onPress={() => run(way)}
            style={tw`${tileClasses(way, room)}`}
          />
        ))}
      </View>
    </View>
  );
}
