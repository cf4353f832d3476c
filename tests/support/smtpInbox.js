import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { waitUntil } from './waitUntil.js';

export function extractToken(mail) {
  return mail.text.match(/\?token=(\w+)/)[1];
}

/** Returns the path and query of the mail's first link, to open on the test server's own address. */
export function extractLinkPath(mail) {
  const { pathname, search } = new URL(mail.text.match(/https?:\/\/\S+/)[0]);
  return pathname + search;
}

/** Returns the latest of `messages` that went to `recipient` and matches `subjectPattern`. */
export function findMail(messages, recipient, subjectPattern = /./) {
  return messages.findLast(({ to, subject }) => to === recipient && subjectPattern.test(subject));
}

/**
 * Starts a loopback SMTP server that keeps `{ to, from, subject, text, html }` for each message.
 * A test can replace `beforeAccepting(message)` to delay a delivery, or to refuse it by throwing.
 */
export async function startSmtpInbox() {
  const inbox = { messages: [], beforeAccepting: () => {} };

  async function receiveMessage(stream, { envelope }) {
    const { from, subject, text, html } = await simpleParser(stream);
    const to = envelope.rcptTo.map(({ address }) => address).join(', ');
    const message = { to, from: from.value[0], subject, text, html };
    await inbox.beforeAccepting(message);
    inbox.messages.push(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, done) => receiveMessage(stream, session).then(done, done),
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return Object.assign(inbox, {
    url: `smtp://127.0.0.1:${socketServer.address().port}`,
    waitForMail: (recipient, subjectPattern) =>
      waitUntil(() => findMail(inbox.messages, recipient, subjectPattern), `mail to ${recipient}`),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  });
}
