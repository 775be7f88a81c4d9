import nodemailer from 'nodemailer';

// Under the phone's 10 s, so that it hears why no code came.
const SMTP_TIMEOUT_MS = 8000;

// Each message opens its own connection, so nothing needs mending after the mail server was away.
export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    send: message => transport.sendMail({ from: mailFrom, ...message }),
  };
}
