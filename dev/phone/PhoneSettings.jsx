import Toggle from '../workbench/Toggle.jsx';
import { useWorld, world } from '../world.js';
import SystemSheet from './SystemSheet.jsx';

const PERMISSIONS = {
  cameraPermission: 'Camera',
  locationPermission: 'Location',
};

export default function PhoneSettings({ onClose }) {
  const state = useWorld();
  return (
    <SystemSheet
      title="Phone settings"
      footnote="On a phone, this is Voltmark’s page in the system settings."
      onClose={onClose}
    >
      {Object.entries(PERMISSIONS).map(([key, label]) => (
        <Toggle
          key={key}
          label={label}
          on={state[key] === 'granted'}
          onChange={on => world.change({ [key]: on ? 'granted' : 'blocked' })}
        />
      ))}
    </SystemSheet>
  );
}
