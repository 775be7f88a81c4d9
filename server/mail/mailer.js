import nodemailer from 'nodemailer';

// Under the phone's 10 s, so that it hears why no code came.
const SMTP_TIMEOUT_MS = 8000;
// For mail that nobody waits for. Giving up on a slow answer would send it twice.
const PATIENT_TIMEOUT_MS = 120_000;

// Each message opens its own connection, so nothing needs mending after the mail server was away.
export function createMailer({ smtpUrl, mailFrom }) {
  const [hurried, unhurried] = [SMTP_TIMEOUT_MS, PATIENT_TIMEOUT_MS].map(
    socketTimeout =>
      nodemailer.createTransport({
        url: smtpUrl,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout,
      }),
  );
  return {
    send: (message, { patient } = {}) =>
      (patient ? unhurried : hurried).sendMail({ from: mailFrom, ...message }),
  };
}

export const wasAddressRefused = error =>
  error.command === 'RCPT TO' && error.responseCode >= 500;
