import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

// A real SMTP server on loopback that keeps what it is sent, oldest first.
export async function startInbox({ port = 0, onRcptTo } = {}) {
  const messages = [];

  async function keep(stream, { envelope }) {
    const { subject, text, html, headerLines } = await simpleParser(stream);
    messages.push({
      to: envelope.rcptTo[0].address,
      subject,
      text,
      html,
      headers: Object.fromEntries(
        headerLines.map(({ key, line }) => [
          key,
          line.slice(key.length + 1).trim(),
        ]),
      ),
      code: text.match(/\n\n(\d{6})\n/)?.[1],
      receivedAt: new Date().toISOString(),
    });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo,
    onData: (stream, session, done) =>
      keep(stream, session).then(() => done(), done),
  });
  smtp.on('error', error => console.warn(`Inbox: ${error.message}`));
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    port: listener.address().port,
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    lastTo: address => messages.findLast(message => message.to === address),
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
