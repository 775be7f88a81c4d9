import Smartphone from 'lucide-react-native/icons/smartphone';
import { useWorld, world } from '../world.js';
import Entry from './Entry.jsx';
import Panel from './Panel.jsx';
import Toggle from './Toggle.jsx';

const PERMISSION = {
  granted: 'Granted',
  denied: 'Not asked yet',
  blocked: 'Refused',
};

const CHOICES = [
  { key: 'cameraPermission', label: 'Camera permission', options: PERMISSION },
  { key: 'locationPermission', label: 'GPS permission', options: PERMISSION },
  {
    key: 'lens',
    label: 'Camera kind',
    options: { autofocus: 'Autofocus', fixed: 'Fixed focus', none: 'None' },
  },
  {
    key: 'phoneSize',
    label: 'Frame',
    options: { regular: '390 wide', small: '320 wide' },
  },
  {
    key: 'textSize',
    label: 'Text size',
    options: { usual: 'Usual', large: 'Large' },
  },
];

export default function PhonePanel() {
  const state = useWorld();

  return (
    <Panel name="phone" icon={Smartphone} title="Phone switches">
      <div>
        <Toggle
          label="Airplane mode"
          on={state.airplaneMode}
          onChange={airplaneMode => world.change({ airplaneMode })}
        />
        {CHOICES.map(({ key, label, options }) => (
          <Entry
            key={key}
            className="setting"
            label={label}
            options={options}
            value={state[key]}
            onChange={value => world.change({ [key]: value })}
          />
        ))}
      </div>
    </Panel>
  );
}
