import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Scanner from '../../components/scanner/Scanner.jsx';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useTesterScan } from '../../components/scanner/useTesterScan.js';
import CaptureControls from './CaptureControls.jsx';
import { useCodeDestination } from './useCodeDestination.js';
import { usePhotoReading } from './usePhotoReading.js';

const TIPS_AFTER_MS = 15_000;

function useStruggling() {
  const [struggling, setStruggling] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setStruggling(true), TIPS_AFTER_MS);
      return () => clearTimeout(timer);
    }, []),
  );
  return struggling;
}

export default function CaptureScreen({ navigation, route }) {
  const { t } = useTranslation('capture');
  const { haptics } = useDevice();
  const destinationOf = useCodeDestination(route.params);
  const struggling = useStruggling();
  const finished = useRef(false);

  const { onCodes, status } = useTesterScan(code => {
    // Many frames see one code.
    if (!finished.current) {
      finished.current = true;
      haptics.confirm();
      navigation.replace(...destinationOf(code));
    }
  });
  const photo = usePhotoReading(codes => onCodes(codes, { lasting: true }));

  return (
    <Scanner
      kind="tester"
      title={t('title')}
      hint={t('hint')}
      status={status}
      paused={photo.busy}
      onCodes={onCodes}
      onClose={navigation.goBack}
    >
      {({ noCamera }) => (
        <CaptureControls
          photo={photo}
          struggling={struggling && !noCamera}
          onSamples={() => navigation.replace('SampleCodes')}
        />
      )}
    </Scanner>
  );
}
