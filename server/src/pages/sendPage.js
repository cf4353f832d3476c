import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Mustache from 'mustache';

const TEMPLATE_DIRECTORY = path.join(import.meta.dirname, 'templates');

const TEMPLATES = Object.fromEntries(
  readdirSync(TEMPLATE_DIRECTORY).map((fileName) => [
    path.basename(fileName, '.mustache'),
    readFileSync(path.join(TEMPLATE_DIRECTORY, fileName), 'utf8'),
  ]),
);

/** `page` is `{ template, title }` with the other values that its template uses. */
export function sendPage(reply, page) {
  const partials = { ...TEMPLATES, content: TEMPLATES[page.template] };
  const html = Mustache.render(TEMPLATES.layout, page, partials);
  return reply.type('text/html; charset=utf-8').send(html);
}

export function isFormSubmission(request) {
  return /^application\/x-www-form-urlencoded/i.test(request.headers['content-type']);
}

/** Answers a form with `page`, and a JSON request with an empty object. */
export function sendAcknowledgement(reply, page) {
  return isFormSubmission(reply.request) ? sendPage(reply, page) : reply.send({});
}
