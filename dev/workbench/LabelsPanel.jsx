import Barcode from 'lucide-react-native/icons/barcode';
import { useState } from 'react';
import { TRUCK_14 } from '../demo/harborFleet.js';
import { SYMBOLOGIES, SYMBOLOGIES_OF_KIND } from '../scene/barcodes.js';
import Entry from './Entry.jsx';
import Panel from './Panel.jsx';
import Presets from './Presets.jsx';
import { useHoldUp } from './useHoldUp.js';

const PRESETS = [
  ['Fleet vehicle', 'good', 'code-39', TRUCK_14.vin],
  ['Walk-in', 'good', 'code-128', '1HGCM82633A004352'],
  ['Misprinted', 'warn', 'code-39', '1HGCM82643A004352'],
  ['US product', 'neutral', 'upc-a', TRUCK_14.batteryCode],
  ['EU product', 'neutral', 'ean-13', '2004815162340'],
].map(([name, tone, symbology, text]) => ({ name, tone, symbology, text }));

const SYMBOLOGY_NAMES = Object.fromEntries(
  Object.entries(SYMBOLOGIES).map(([symbology, { name }]) => [symbology, name]),
);

export default function LabelsPanel() {
  const [{ name, symbology, text }, setLabel] = useState(PRESETS[0]);
  const { holdUp, trouble } = useHoldUp();
  const kind = SYMBOLOGIES_OF_KIND.vin.includes(symbology) ? 'vin' : 'battery';

  return (
    <Panel
      name="labels"
      icon={Barcode}
      title="Vehicle and product labels"
      trouble={trouble}
    >
      <Presets presets={PRESETS} chosen={name} onChoose={setLabel} />
      <div className="label-fields">
        <Entry
          label="Printed on the label"
          value={text}
          onChange={typed => setLabel({ symbology, text: typed })}
        />
        <Entry
          label="Symbology"
          options={SYMBOLOGY_NAMES}
          value={symbology}
          onChange={chosen => setLabel({ symbology: chosen, text })}
        />
      </div>
      <button
        type="button"
        className="action"
        onClick={() => holdUp({ kind, symbology, text })}
      >
        Hold up the label
      </button>
    </Panel>
  );
}
