import { readFile } from 'node:fs/promises';

import { coachSafetyNotice, privacyNotice, terms } from '@stillspark/content/legal';

import { sendPage } from './sendPage.js';

const DOCUMENTS_BY_PATH = {
  '/privacy': privacyNotice,
  '/terms': terms,
  '/coach-safety': coachSafetyNotice,
};

const ASSET_CONTENT_TYPES = {
  'pages.css': 'text/css; charset=utf-8',
  'logo.svg': 'image/svg+xml',
  'Manrope-Bold.ttf': 'font/ttf',
};

const longDateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export async function registerStaticPageRoutes(app, { config }) {
  for (const [path, document] of Object.entries(DOCUMENTS_BY_PATH)) {
    const page = {
      ...document,
      template: 'document',
      updatedOn: longDateFormat.format(new Date(document.updatedOn)),
      contactEmail: config.contactEmail,
    };
    app.get(path, async (request, reply) => sendPage(reply, page));
  }

  for (const [fileName, contentType] of Object.entries(ASSET_CONTENT_TYPES)) {
    const content = await readFile(new URL(`assets/${fileName}`, import.meta.url));
    app.get(`/assets/${fileName}`, async (request, reply) =>
      reply.type(contentType).header('cache-control', 'public, max-age=3600').send(content),
    );
  }
}
