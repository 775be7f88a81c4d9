import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { bringIntoView } from '../phone/frame.js';
import AssetLabelPanel from './AssetLabelPanel.jsx';
import icon from './icon.svg';
import InboxPanel from './InboxPanel.jsx';
import LabelsPanel from './LabelsPanel.jsx';
import LensPanel from './LensPanel.jsx';
import LoginsPanel from './LoginsPanel.jsx';
import PhonePanel from './PhonePanel.jsx';
import TesterPanel from './TesterPanel.jsx';

// Its labels avoid the app's words, so that a test can find either by name in the one document.
export default function Workbench({ onToken }) {
  return (
    <>
      <header className="masthead">
        <img src={icon} alt="" width={40} height={40} />
        <div>
          <h1>Workbench</h1>
          <p>Pick a login, open the camera, and hold the tester up to it.</p>
        </div>
        <button
          type="button"
          className="action to-phone"
          onClick={() => bringIntoView('phone')}
        >
          <ArrowUp size={16} color="currentColor" aria-hidden />
          Phone
        </button>
      </header>
      <div className="columns">
        <div className="column">
          <LoginsPanel onToken={onToken} />
          <InboxPanel />
          <PhonePanel />
          <AssetLabelPanel />
        </div>
        <div className="column">
          <TesterPanel />
          <LensPanel />
          <LabelsPanel />
        </div>
      </div>
    </>
  );
}
