import { useSyncExternalStore } from 'react';
import MailComposer from './MailComposer.jsx';
import PermissionPrompt from './PermissionPrompt.jsx';
import PhoneSettings from './PhoneSettings.jsx';
import ShareSheet from './ShareSheet.jsx';
import SystemBars from './SystemBars.jsx';
import { systemSheets } from './systemSheets.js';
import TextComposer from './TextComposer.jsx';

const SHEETS = {
  mail: MailComposer,
  permission: PermissionPrompt,
  settings: PhoneSettings,
  share: ShareSheet,
  text: TextComposer,
};

// What a phone's operating system draws over the app.
export default function SystemLayer() {
  const { open } = useSyncExternalStore(
    systemSheets.subscribe,
    systemSheets.read,
  );
  const Sheet = SHEETS[open?.kind];

  return (
    <>
      {open && (
        <div className="over-screen system-scrim">
          <Sheet {...open.content} onClose={open.close} />
        </div>
      )}
      <SystemBars />
    </>
  );
}
