import Gauge from 'lucide-react-native/icons/gauge';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { readTesterCode } from '../../rules/testerCode.js';
import Entry from './Entry.jsx';
import Panel from './Panel.jsx';
import Presets from './Presets.jsx';
import { runTester, TESTER_PRESETS } from './testerPresets.js';
import { useHoldUp } from './useHoldUp.js';

const DIALS = [
  { key: 'nominalV', label: 'System', options: { 12: '12 V', 6: '6 V' } },
  {
    key: 'batteryType',
    label: 'Build',
    options: { agm: 'AGM', flooded: 'Wet' },
  },
  { key: 'ratedCca', label: 'Label amps', inputMode: 'numeric' },
  { key: 'measuredCca', label: 'Real amps', inputMode: 'numeric' },
  { key: 'ocv', label: 'At rest, V', inputMode: 'decimal' },
  { key: 'crankV', label: 'Starter, V', inputMode: 'decimal' },
  { key: 'chargeV', label: 'Running, V', inputMode: 'decimal' },
  { key: 'testerSerial', label: 'Serial' },
];

export default function TesterPanel() {
  const [result, setResult] = useState(() => runTester(TESTER_PRESETS[0]));
  const { name, reading, text } = result;
  const { holdUp, trouble } = useHoldUp();

  function turnDial(key, value) {
    setResult(runTester({ reading: { ...reading, [key]: value } }));
  }

  function typeCode(typed) {
    setResult({
      text: typed,
      reading: readTesterCode(typed).reading ?? reading,
    });
  }

  return (
    <Panel
      name="tester"
      icon={Gauge}
      title="Simulated tester"
      trouble={trouble}
    >
      <p className="hint">Each click on a preset runs a fresh test.</p>
      <Presets
        presets={TESTER_PRESETS}
        chosen={name}
        onChoose={preset => setResult(runTester(preset))}
      />
      <div className="dials">
        {DIALS.map(({ key, ...dial }) => (
          <Entry
            key={key}
            {...dial}
            value={reading[key] ?? ''}
            onChange={value => turnDial(key, value)}
          />
        ))}
      </div>
      <Entry label="Code text" rows={2} value={text} onChange={typeCode} />
      <button
        type="button"
        className="action main"
        onClick={() => holdUp({ kind: 'tester', symbology: 'qr', text })}
      >
        <ScanLine size={17} color="currentColor" aria-hidden />
        Show to camera
      </button>
    </Panel>
  );
}
