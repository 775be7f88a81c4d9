import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { useCodeOutput } from './useCodeOutput';

export default function ScanningCamera({
  device,
  kind,
  active,
  torch,
  zoom = 1,
  onCodes,
  onReady,
  onUnavailable,
}) {
  const [phase, setPhase] = useState('starting');

  const output = useCodeOutput(kind, scanned => {
    const codes = scanned.filter(({ text }) => text);
    // Frames already on their way still arrive after the camera is told to stop.
    if (active && codes.length > 0) {
      onCodes(codes);
    }
  });

  // A round needs no taps, so the phone would lock between two batteries.
  useEffect(() => {
    if (active) {
      activateKeepAwake();
      return deactivateKeepAwake;
    }
  }, [active]);

  function onStarted() {
    setPhase('running');
    onReady({
      hasTorch: device.hasTorch,
      canZoom: device.maxZoom >= 2,
      fixedFocus: !device.supportsFocusMetering,
    });
  }

  // Later errors are torch or zoom requests that met a stopping camera.
  function onError() {
    if (phase === 'starting') {
      onUnavailable();
    }
  }

  // Android refuses torch and zoom until the camera runs, and forgets both when it stops.
  const takesControls = active && phase === 'running';
  const controls = {
    zoom: Math.min(Math.max(zoom, device.minZoom), device.maxZoom),
    ...(device.hasTorch && { torchMode: torch ? 'on' : 'off' }),
  };

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={active}
      outputs={[output]}
      {...(takesControls && controls)}
      enableNativeTapToFocusGesture={device.supportsFocusMetering}
      // Android's default surface does not layer under the framing guide.
      implementationMode="compatible"
      onStarted={onStarted}
      onStopped={() => setPhase('stopped')}
      onError={onError}
    />
  );
}
