import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { writeAssetLabel } from '../../rules/codes/assetLabel.js';
import { selectAssets } from '../../src/Store/assets.js';
import Entry from './Entry.jsx';
import Panel from './Panel.jsx';
import { useHoldUp } from './useHoldUp.js';

const MOST_LISTED = 200;
const FOREIGN = {
  id: '00000000-0000-4000-8000-000000000000',
  name: 'Someone else’s',
};

// A label for one of the phone's assets. The chosen one outlives its asset, as a printed label does.
export default function AssetLabelPanel() {
  const assets = useSelector(selectAssets).slice(0, MOST_LISTED);
  const [picked, setPicked] = useState(null);
  const { holdUp, trouble } = useHoldUp();
  const largest = assets.reduce(
    (most, asset) => (most.batteryCount >= asset.batteryCount ? most : asset),
    FOREIGN,
  );
  const chosen = picked ?? largest;
  const listed = [...assets, chosen, FOREIGN];

  function show() {
    setPicked(chosen);
    const text = writeAssetLabel(chosen.id);
    holdUp({ kind: 'asset', symbology: 'qr', text, caption: chosen.name });
  }

  return (
    <Panel
      name="labels"
      icon={QrCode}
      title="Printed QR stickers"
      trouble={trouble}
    >
      <Entry
        label="Stuck on"
        options={Object.fromEntries(listed.map(({ id, name }) => [id, name]))}
        value={chosen.id}
        onChange={id => setPicked(listed.find(asset => asset.id === id))}
      />
      <button type="button" className="action" onClick={show}>
        Hold up the QR label
      </button>
    </Panel>
  );
}
