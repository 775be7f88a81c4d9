import { useEffect, useEffectEvent, useState } from 'react';
import { VisionCamera } from 'react-native-vision-camera';
import ScanningCamera from './ScanningCamera.jsx';

export default function Viewfinder(props) {
  const [device, setDevice] = useState();
  const onLookedUp = useEffectEvent(found =>
    found ? setDevice(found) : props.onUnavailable(),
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

  return device ? <ScanningCamera {...props} device={device} /> : null;
}
