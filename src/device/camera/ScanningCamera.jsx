import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { useCodeOutput } from './useCodeOutput';

// Android reports no error while another app holds the camera.
const LONGEST_START_MS = 10_000;

// Sent through the controller. As props, a request that meets a stopping camera would reach
// `onError`, where it can't be told from a dead camera.
function useControls(controller, { zoom, torchMode }) {
  useEffect(() => {
    if (zoom) {
      controller?.setZoom(zoom).catch(() => {});
    }
  }, [controller, zoom]);
  useEffect(() => {
    if (torchMode) {
      controller?.setTorchMode(torchMode).catch(() => {});
    }
  }, [controller, torchMode]);
}

export default function ScanningCamera({
  device,
  kind,
  active,
  torch,
  zoom = 1,
  onCodes,
  onReady,
  onFailure,
}) {
  const [camera, setCamera] = useState(null);
  const [running, setRunning] = useState(false);
  const canZoom = device.maxZoom >= 2;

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

  const giveUp = useEffectEvent(onFailure);
  useEffect(() => {
    if (active && !running) {
      const timer = setTimeout(() => giveUp(), LONGEST_START_MS);
      return () => clearTimeout(timer);
    }
  }, [active, running]);

  // Android refuses torch and zoom until the camera runs, and forgets both when it stops.
  useControls(active && running ? camera?.controller : null, {
    zoom: canZoom && Math.max(zoom, device.minZoom),
    torchMode: device.hasTorch && (torch ? 'on' : 'off'),
  });

  function onStarted() {
    setRunning(true);
    onReady({
      canZoom,
      hasTorch: device.hasTorch,
      fixedFocus: !device.supportsFocusMetering,
    });
  }

  return (
    <Camera
      ref={setCamera}
      style={StyleSheet.absoluteFill}
      device={device}
      isActive={active}
      outputs={[output]}
      enableNativeTapToFocusGesture={device.supportsFocusMetering}
      // Android's default surface does not layer under the framing guide.
      implementationMode="compatible"
      onStarted={onStarted}
      onStopped={() => setRunning(false)}
      onError={onFailure}
    />
  );
}
