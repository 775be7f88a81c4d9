import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { isLinear } from '../../../rules/codes/barcodeText.js';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import Pinned from '../../context/PinnedContext.jsx';
import { usePassingStatus } from './usePassingStatus.js';
import Scanner from './Scanner.jsx';
import { BARCODE_READERS } from './barcodeReaders.js';
import ManualEntry from './ManualEntry.jsx';

function OpenScan({ kind, onValue, onClose }) {
  const { t } = useTranslation('capture');
  const { tw } = useLook();
  const { haptics } = useDevice();
  const [status, showStatus] = usePassingStatus();
  const lastFrame = useRef([]);
  const finished = useRef(false);
  const title = t(`barcode.${kind}.title`);

  function finish(value) {
    finished.current = true;
    onClose();
    onValue(value);
  }

  function onCodes(codes) {
    const reads = codes
      .map(({ text, symbology }) => ({
        ...BARCODE_READERS[kind](text, symbology),
        needsSecondFrame: isLinear(symbology),
      }))
      .filter(({ ok }) => ok);
    const sure = reads.find(
      ({ value, needsSecondFrame }) =>
        !needsSecondFrame || lastFrame.current.includes(value),
    );
    lastFrame.current = reads.map(({ value }) => value);
    showStatus(
      reads.length
        ? null
        : { tone: 'warn', text: t(`barcode.${kind}.wrongKind`) },
    );
    if (sure && !finished.current) {
      haptics.confirm();
      finish(sure.value);
    }
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={tw`flex-1 bg-black`}
      >
        <View style={tw`-mb-6 flex-1 overflow-hidden`}>
          <Scanner
            kind={kind}
            title={title}
            hint={t(`barcode.${kind}.hint`)}
            status={status}
            onCodes={onCodes}
            onClose={onClose}
          />
        </View>
        <Pinned>
          <ManualEntry kind={kind} onValue={finish} />
        </Pinned>
      </KeyboardAvoidingView>
    </Modal>
  );
}

// Reads a VIN (`kind` 'vin'), battery code ('battery') or battery serial ('serial'), by camera or typed.
// It calls onClose(), then onValue(text).
export default function BarcodeScan({ visible, ...props }) {
  return visible ? <OpenScan {...props} /> : null;
}
