import { launchChromium } from '../support/chromium.js';
import { openPreviewApp } from '../support/preview/previewApp.js';
import { startPreviewServer } from '../support/preview/previewServer.js';
import { startProductionServer } from '../support/productionServer.js';

/** Opens the app in Chromium, on the production server with a new PostgreSQL database. */
export async function startSystem(serverOptions) {
  const server = await startProductionServer(serverOptions);
  const preview = await startPreviewServer(server.url);
  const browser = await launchChromium();
  const app = await openPreviewApp(browser, preview.url);

  async function stopSystem() {
    await browser.close();
    preview.stopServer();
    await server.stop();
  }

  return { app, browser, server, previewUrl: preview.url, stopSystem };
}

/** Passes the age gate as a user in Germany who turns `age` this year, and creates the account. */
export async function signUp(app, { age, guardianEmail }) {
  await app.pressButton('Get started');
  await app.fillField('Birth year', String(new Date().getFullYear() - age));
  await app.pressButton('Continue');
  await app.pressButton('Country');
  await app.pressControl('radio', 'Germany');
  await app.pressButton('Continue');
  if (guardianEmail) {
    await app.fillField('Their e-mail address', guardianEmail);
    await app.pressButton('Continue');
  }
  await app.fillField('E-mail address', 'teen@example.com');
  await app.fillField('Password', 'purple paper lantern');
  await app.pressControl('checkbox', /privacy notice/);
  await app.pressButton('Create account');
}

export async function completeOnboarding(app) {
  await app.pressControl('checkbox', 'Stress');
  await app.pressButton('Continue');
  await app.pressButton('Continue');
  await app.pressButton('Start free trial');
}

export async function completeFirstStep(app, reflectionText) {
  await app.pressButton('Start day 1');
  await app.pressButton('Try it');
  await app.pressButton('Skip');
  await app.page.getByRole('textbox').fill(reflectionText);
  await app.pressButton('Finish day 1');
  await app.pressButton('Done');
}

export async function writeEntry(app, text) {
  await app.pressButton('Write');
  await app.fillField('Anything else?', text);
  await app.pressButton('Save');
}

/** Resolves to whether `text` appears before Playwright's timeout. */
export const isTextShown = (app, text) =>
  app.waitForText(text).then(
    () => true,
    () => false,
  );
