import { createApiControls } from '@stillspark/dev/apiControls.js';
import { testLogins } from '@stillspark/dev/testLogins.js';

import { matchControlName } from '../controlName.js';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Opens the preview at `url` as a fresh install, and returns the actions of a user and of the panel. */
export async function openPreviewApp(browser, url) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const apiControls = createApiControls(`${url}/api`);
  const pageErrors = [];
  const requestedUrls = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack));
  context.on('request', (request) => requestedUrls.push(request.url()));
  await page.goto(url);

  const getControl = (role, name) => page.getByRole(role, { name: matchControlName(name) }).last();
  const getText = (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();
  const pressControl = (role, name) => getControl(role, name).click();
  const pressButton = (name) => pressControl('button', name);

  /** Signs in as the test login `loginId` through the control panel. */
  async function signInAs(loginId) {
    const { label } = testLogins.find((login) => login.id === loginId);
    await pressButton('Control panel');
    await pressButton(label);
    await getControl('button', label).waitFor({ state: 'detached' });
    await getControl('button', 'Get help').waitFor();
  }

  /** Moves the clocks of the server and the app forward by `durationMs`. */
  async function advanceTime(durationMs) {
    const offsetMs = (await apiControls.fetchClockOffsetMs()) + durationMs;
    await apiControls.setClockOffsetMs(offsetMs);
    await page.evaluate(
      (value) => globalThis.devServices.device.clock.setOffsetMs(value),
      offsetMs,
    );
  }

  return {
    page,
    apiControls,
    pageErrors,
    requestedUrls,
    getControl,
    getText,
    pressControl,
    pressButton,
    signInAs,
    advanceTime,
    openTab: (name) => pressControl('tab', name),
    fillField: (label, text) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text),
    waitForText: (text) => getText(text).waitFor(),
    setIsOnline: (isOnline) =>
      page.evaluate((value) => globalThis.devServices.device.network.setIsOnline(value), isOnline),
  };
}
