import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import { clipboard } from './clipboard.js';
import { failAs } from './failAs.js';
import { toFileUrl } from './localFiles.js';
import { textAddress } from './textAddress.js';

// Neither system says reliably whether anything was sent, so these return nothing.
// `onCopied` is called when a recipient goes to the clipboard, because no composer would take it.
export const sharing = {
  shareFile: file => failAs('share_failed', () => openSheet(attachment(file))),
  shareText: text => failAs('share_failed', () => openSheet({ message: text })),
  composeMail: (mail, onCopied) =>
    failAs('mail_failed', () => composeMail(mail, onCopied)),
  composeText: (text, onCopied) =>
    failAs('share_failed', () => composeText(text, onCopied)),
};

const UNREADABLE_ATTACHMENT = 'no data';

function attachment({ path, mimeType }) {
  return { url: toFileUrl(path), type: mimeType };
}

async function openSheet(content) {
  await Share.open({ ...content, failOnCancel: false });
}

// Told before the sheet opens, since it answers only once the message is written.
function copyRecipient(to, onCopied) {
  if (to) {
    clipboard.copy(to);
    onCopied(to);
  }
}

async function composeMail({ file, to, subject, body }, onCopied) {
  const mail = {
    ...attachment(file),
    ...(to && { email: to }),
    subject,
    // Without a message, iOS never answers.
    message: body ?? '',
  };
  // Android's sheet passes the address on, while `shareSingle` would force Gmail.
  if (Platform.OS === 'android') {
    await openSheet(mail);
    return;
  }
  try {
    await Share.shareSingle({
      ...mail,
      social: Share.Social.EMAIL,
      // iOS adds the extension. With no name it would use the percent-encoded one.
      filename: file.name.replace(/\.[^.]*$/, ''),
    });
  } catch (error) {
    if (error.code === UNREADABLE_ATTACHMENT) {
      throw error;
    }
    // There is no Mail account, and the sheet drops the address.
    copyRecipient(to, onCopied);
    await openSheet(mail);
  }
}

// It doesn't ask canOpenURL first, which says no unless the scheme is declared in the app's manifest.
async function composeText(text, onCopied) {
  try {
    await Linking.openURL(textAddress(text));
  } catch {
    // A tablet may have no messaging app.
    copyRecipient(text.to, onCopied);
    await openSheet({ message: text.body });
  }
}
