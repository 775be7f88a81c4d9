import { Linking } from 'react-native';
import Share from 'react-native-share';
import { failAs } from './failAs.js';
import { toFileUrl } from './localFiles.js';
import { textAddress } from './textAddress.js';

// Neither system says reliably whether anything was sent, so these return nothing.
export const sharing = {
  shareFile: file => failAs('share_failed', () => openSheet(attachment(file))),
  shareText: text => failAs('share_failed', () => openSheet({ message: text })),
  composeMail: mail => failAs('mail_failed', () => composeMail(mail)),
  composeText: text => failAs('share_failed', () => composeText(text)),
};

const UNREADABLE_ATTACHMENT = 'no data';

function attachment({ path, mimeType }) {
  return { url: toFileUrl(path), type: mimeType };
}

async function openSheet(content) {
  await Share.open({ ...content, failOnCancel: false });
}

async function composeMail({ file, to, subject, body }) {
  const mail = {
    ...attachment(file),
    ...(to && { email: to }),
    subject,
    // Without a message, iOS never answers.
    message: body ?? '',
  };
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
    // No mail account on iOS, or no Gmail that takes it on Android.
    await openSheet(mail);
  }
}

// It doesn't ask canOpenURL first, which says no unless the scheme is declared in the app's manifest.
async function composeText(text) {
  try {
    await Linking.openURL(textAddress(text));
  } catch {
    // A tablet may have no messaging app.
    await openSheet({ message: text.body });
  }
}
