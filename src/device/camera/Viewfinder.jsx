import { useEffect, useEffectEvent, useState } from 'react';
import { VisionCamera } from 'react-native-vision-camera';
import ScanningCamera from './ScanningCamera.jsx';

// `onUnavailable` is told why: the camera is 'missing', or it has 'failed' twice.
export default function Viewfinder({ onUnavailable, ...props }) {
  const [device, setDevice] = useState();
  const [isSecondTry, setIsSecondTry] = useState(false);
  const onLookedUp = useEffectEvent(found =>
    found ? setDevice(found) : onUnavailable('missing'),
  );

  // useCameraDevice cannot tell "still looking" from "this phone has none".
  useEffect(() => {
    let mounted = true;
    VisionCamera.createDeviceFactory()
      .then(factory => factory.getDefaultCamera('back'))
      .catch(() => undefined)
      .then(found => mounted && onLookedUp(found));
    return () => {
      mounted = false;
    };
  }, []);

  // A new key makes a new session, preview and scanner.
  return device ? (
    <ScanningCamera
      key={isSecondTry ? 'second' : 'first'}
      {...props}
      device={device}
      onFailure={() =>
        isSecondTry ? onUnavailable('failed') : setIsSecondTry(true)
      }
    />
  ) : null;
}
