import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import { useEffect, useState } from 'react';
import { useWorld } from '../world.js';
import { bringIntoView } from './frame.js';

const timeOfDay = () => new Date().toTimeString().slice(0, 5);

export default function SystemBars() {
  const Radio = useWorld().airplaneMode ? Plane : Wifi;
  const [time, setTime] = useState(timeOfDay);

  useEffect(() => {
    const timer = setInterval(() => setTime(timeOfDay()), 5000);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <div className="over-screen status-layer" aria-hidden>
        <div className="status-bar" data-time={time}>
          <Radio size={17} color="currentColor" strokeWidth={2.4} />
          <BatteryFull size={23} color="currentColor" />
        </div>
      </div>
      <i className="home-bar" />
      <div className="over-screen island">
        <button type="button" onClick={() => bringIntoView('workbench')}>
          Workbench
        </button>
      </div>
    </>
  );
}
