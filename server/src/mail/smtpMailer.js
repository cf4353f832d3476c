import { createTransport } from 'nodemailer';

// nodemailer's defaults of up to ten minutes would let a silent server hold up the queue.
const SMTP_TIMEOUT_MS = 20_000;

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }) {
  return createTransport(
    {
      url: SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
}
