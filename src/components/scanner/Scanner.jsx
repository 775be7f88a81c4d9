import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useDevice } from '../../context/DeviceContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import Pinned from '../../context/PinnedContext.jsx';
import { useCameraPermission } from './useCameraPermission.js';
import { useInForeground } from '../../hooks/useInForeground.js';
import { GUTTER } from '../../look/tokens.js';
import { PASS_TOUCHES } from '../../look/touches.js';
import FramingGuide from './FramingGuide.jsx';
import NoCamera from './NoCamera.jsx';
import ScannerBar from './ScannerBar.jsx';
import ScanStatus from './ScanStatus.jsx';
import { useZoomChoice } from './useZoomChoice.js';
import ZoomSwitch from './ZoomSwitch.jsx';
import Text from '../ui/Text.jsx';

const NO_CAMERA_CAUSES = {
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'missing',
};

// On a short screen the picture gives up its room before the messages and controls do.
const GIVES_WAY = { flexShrink: 1000 };

function guideSize(kind, { width, height }, cramped) {
  if (kind === 'tester') {
    const tallest = height * (cramped ? 0.26 : 0.34);
    const side = Math.round(Math.min(width * 0.72, tallest));
    return { width: side, height: side };
  }
  return { width: width - 3 * GUTTER, height: Math.round(height * 0.18) };
}

// The full-screen camera. `status` is {tone?, text, detail?}, by default "Hold steady".
// Children are the controls at the foot, or a function from {noCamera} to them.
// `footHeight` reserves their room, so that the frame stays still while they change. `banner` goes under the title.
export default function Scanner({
  kind,
  title,
  hint,
  status,
  banner,
  paused = false,
  footHeight = 'auto',
  onCodes,
  onClose,
  children,
}) {
  const { t } = useTranslation('capture');
  const { tw, cramped } = useLook();
  const { Viewfinder } = useDevice().camera;
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const permission = useCameraPermission();
  const focused = useIsFocused();
  const inForeground = useInForeground();
  const [camera, setCamera] = useState({});
  const [torch, setTorch] = useState(false);
  const [zoomed, setZoomed] = useZoomChoice(kind);
  const noCamera = camera.unavailable ?? NO_CAMERA_CAUSES[permission];
  const shownStatus = status ?? (noCamera ? null : { text: t('holdSteady') });
  const paddingBottom = Math.max(2 * GUTTER, insets.bottom);

  return (
    <Pinned>
      <View onAccessibilityEscape={() => onClose()} style={tw`flex-1 bg-black`}>
        {focused && <StatusBar barStyle="light-content" />}
        {permission === 'granted' && !noCamera && (
          <View style={tw`absolute inset-0`}>
            <Viewfinder
              kind={kind}
              active={focused && inForeground && !paused}
              torch={torch}
              zoom={zoomed ? 2 : 1}
              onCodes={onCodes}
              onReady={setCamera}
              onUnavailable={cause => setCamera({ unavailable: cause })}
            />
          </View>
        )}
        <ScannerBar
          title={title}
          hint={noCamera ? null : hint}
          torch={torch}
          onTorch={camera.hasTorch ? () => setTorch(!torch) : null}
          onClose={onClose}
        />
        {noCamera ? (
          <ScrollView
            alwaysBounceVertical={false}
            style={[tw`min-h-32`, GIVES_WAY]}
            contentContainerStyle={tw`grow px-4`}
          >
            <NoCamera cause={noCamera} onRetry={() => setCamera({})} />
          </ScrollView>
        ) : (
          <>
            <View
              style={[
                tw`grow flex-row items-start justify-end gap-2 bg-smoke px-4 pb-3`,
                PASS_TOUCHES,
              ]}
            >
              {banner}
              {camera.canZoom && (
                <ZoomSwitch
                  zoomed={zoomed}
                  onPress={() => setZoomed(!zoomed)}
                />
              )}
            </View>
            <FramingGuide
              {...guideSize(kind, frame, cramped)}
              tone={status?.tone}
              style={GIVES_WAY}
            />
          </>
        )}
        <ScrollView
          alwaysBounceVertical={false}
          style={
            noCamera ? tw`grow-0` : [tw`bg-smoke`, { flexBasis: footHeight }]
          }
          contentContainerStyle={[tw`grow gap-3 px-4 pt-5`, { paddingBottom }]}
        >
          <View style={tw`grow items-center gap-2`}>
            {shownStatus && <ScanStatus {...shownStatus} />}
            {camera.fixedFocus && (
              <Text color="white" style={tw`text-center`}>
                {t('fixedFocus')}
              </Text>
            )}
          </View>
          {typeof children === 'function' ? children({ noCamera }) : children}
        </ScrollView>
      </View>
    </Pinned>
  );
}
