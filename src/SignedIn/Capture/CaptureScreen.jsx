import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useLabelScan } from '../../components/labels/useLabelScan.js';
import Scanner from '../../components/scanner/Scanner.jsx';
import { useTesterScan } from '../../components/scanner/useTesterScan.js';
import { useErrorText } from '../../components/ui/useErrorText.js';
import { useDevice } from '../../context/DeviceContext.jsx';
import { assetAndBatteryText } from '../../present/wording.js';
import { selectAssetById } from '../../Store/assets.js';
import CaptureControls from './CaptureControls.jsx';
import { useCodeDestination } from './useCodeDestination.js';
import { usePhotoReading } from './usePhotoReading.js';

const TIPS_AFTER_MS = 15_000;

// Whether it has been `waiting` for long, without a break.
function useLongWait(waiting) {
  const [isLong, setIsLong] = useState(false);
  useFocusEffect(
    useCallback(() => {
      setIsLong(false);
      const timer = setTimeout(() => setIsLong(waiting), TIPS_AFTER_MS);
      return () => clearTimeout(timer);
    }, [waiting]),
  );
  return isLong;
}

export default function CaptureScreen({ navigation, route }) {
  const { t } = useTranslation('capture');
  const { haptics } = useDevice();
  const errorText = useErrorText();
  const { assetId, position } = route.params ?? {};
  const asset = useSelector(state => selectAssetById(state, assetId));
  const destinationOf = useCodeDestination(route.params);
  const finished = useRef(false);

  const scan = useTesterScan((code, source) => {
    // Many frames see one code.
    if (!finished.current) {
      finished.current = true;
      haptics.confirm();
      navigation.replace(...destinationOf(code, source));
    }
  });
  const { onCodes, status } = useLabelScan(scan);
  const photo = usePhotoReading({
    onStart: () => scan.showStatus(null),
    onCodes: (codes, source) => onCodes(codes, { lasting: true, source }),
  });
  const struggling = useLongWait(true);
  // A rejection with a cause was read well, so aiming better can't help.
  const needsTips = useLongWait(!status?.detail);
  const failure = photo.error && { tone: 'bad', text: errorText(photo.error) };
  const subject = position
    ? assetAndBatteryText(t, { position }, asset)
    : asset?.name;

  return (
    <Scanner
      kind="tester"
      title={t('title')}
      hint={subject ?? t('hint')}
      status={status ?? failure}
      paused={photo.busy}
      onCodes={codes => {
        photo.clearError();
        onCodes(codes);
      }}
      onClose={navigation.goBack}
    >
      {({ noCamera }) => (
        <CaptureControls
          photo={photo}
          struggling={struggling && !noCamera}
          showsTips={needsTips && !failure}
          onSamples={() => navigation.popTo('SampleCodes')}
        />
      )}
    </Scanner>
  );
}
