import Download from 'lucide-react-native/icons/download';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useReportBuilder } from './useReportBuilder.js';
import { PINNED_GROWTH } from '../../look/textScale.js';
import { deliverReport } from '../../report/flows.js';
import ActionTile from '../ui/ActionTile.jsx';
import ErrorNotice from '../ui/ErrorNotice.jsx';

const ICONS = { share: Share2, mail: Mail, print: Printer, save: Download };
// Narrower than this, or with larger text, the four labels go two to a row.
const ONE_ROW_WIDTH = 320;

// Share, E-mail, Print and Save PDF, for the report of `testId` or of `assetId`.
export default function ReportActions({ testId, assetId }) {
  const { t } = useTranslation('report');
  const { tw } = useLook();
  const { width, fontScale } = useWindowDimensions();
  const device = useDevice();
  const toast = useToast();
  const buildReport = useReportBuilder({ testId, assetId });
  const [lastWay, setLastWay] = useState(null);

  const { run, busy, error } = useAction(async way => {
    setLastWay(way);
    const { saved } = await deliverReport(way, buildReport(), device);
    if (saved) {
      toast({ message: t('saved') });
    }
  });

  const basis =
    width >= ONE_ROW_WIDTH * Math.min(fontScale, PINNED_GROWTH)
      ? 'basis-0'
      : 'basis-2/5';
  return (
    buildReport && (
      <View style={tw`gap-2`}>
        <ErrorNotice error={error} onRetry={() => run(lastWay)} />
        <View style={tw`flex-row flex-wrap gap-1.5`}>
          {Object.entries(ICONS).map(([way, icon]) => (
            <ActionTile
              key={way}
              label={t(`actions.${way}`)}
              icon={icon}
              busy={busy && way === lastWay}
              disabled={busy}
              onPress={() => run(way)}
              style={tw`px-0 ${basis}`}
            />
          ))}
        </View>
      </View>
    )
  );
}
