import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, useRef, useState } from 'react';
import { useWorld } from '../world.js';
import { bringIntoView } from './frame.js';

const REFRESH_MS = 250;

const timeOfDay = () => new Date().toTimeString().slice(0, 5);

// StatusBar does nothing in a browser, so the bar looks at the ground that the app put under it.
function isOnDark(bar) {
  const { left, bottom } = bar.getBoundingClientRect();
  const ground = document
    .elementsFromPoint(left + 40, bottom - 20)
    .map(box => getComputedStyle(box).backgroundColor.match(/[\d.]+/g))
    .find(([, , , alpha = 1]) => alpha > 0.3);
  const green = ground?.[1];
  return green < 128;
}

export default function SystemBars() {
  const Radio = useWorld().airplaneMode ? Plane : Wifi;
  const bar = useRef(null);
  const [time, setTime] = useState(timeOfDay);
  const [onDark, setOnDark] = useState(false);

  useEffect(() => {
    const timer = setInterval(() => {
      setTime(timeOfDay());
      setOnDark(isOnDark(bar.current));
    }, REFRESH_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="over-screen system-bars" data-on-dark={onDark}>
      <div ref={bar} className="status-bar" data-time={time} aria-hidden>
        <Radio size={17} color="currentColor" strokeWidth={2.4} />
        <BatteryFull size={23} color="currentColor" />
      </div>
      <div className="island">
        <button type="button" onClick={() => bringIntoView('workbench')}>
          Workbench
        </button>
      </div>
      <div className="home-bar" />
    </div>
  );
}
