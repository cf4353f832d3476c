import { readFileSync } from 'node:fs';

import Mustache from 'mustache';

import { MAIL_COMPOSERS } from './mailTexts.js';

const readTemplate = (fileName) => readFileSync(new URL(fileName, import.meta.url), 'utf8');

const HTML_TEMPLATE = readTemplate('templates/mail.html.mustache');
const TEXT_TEMPLATE = readTemplate('templates/mail.text.mustache');

/** Returns `{ subject, text, html }` for a key of MAIL_COMPOSERS. */
export function renderMail(mailType, mail) {
  const view = { ...MAIL_COMPOSERS[mailType](mail), publicUrl: mail.config.publicUrl };
  return {
    subject: view.subject,
    text: Mustache.render(TEXT_TEMPLATE, view),
    html: Mustache.render(HTML_TEMPLATE, view),
  };
}
