import { randomUUID } from 'node:crypto';

import { extractMailLinks } from '@stillspark/dev/mailLinks.js';

import { awardJournalDays, storeEntries } from '../../support/testAccount.js';
import { fillField, findControl, pressButton, pressControl } from '../support/actions.js';
import { createPhone, createSignedInPhone, launchApp } from '../support/app.js';

export const NEW_PASSWORD = 'purple paper lantern';

export const ONBOARDING_TITLE = 'What would you like help with?';

export const createEmail = () => `${randomUUID()}@example.com`;

export const findHomeScreen = () => findControl('button', 'Write');

export const findWelcomeScreen = () => findControl('button', 'Get started');

export async function enterBirthYear(birthYear) {
  await pressButton('Get started');
  await fillField('Birth year', birthYear);
  await pressButton('Continue');
}

/** Passes the age gate as a 16- or 17-year-old in the device's country. */
export async function openSignUp() {
  await enterBirthYear('2010');
  await pressButton('Continue');
}

/** With a null `password`, chooses the mailed link. */
export async function submitSignUp({ email = createEmail(), password = NEW_PASSWORD } = {}) {
  await fillField('E-mail address', email);
  if (password === null) await pressControl('radio', 'With a link');
  else await fillField('Password', password);
  await pressControl('checkbox', /privacy notice/);
  await pressButton('Create account');
}

export async function chooseCountry(countryName) {
  await pressButton('Country');
  await fillField('Search countries', countryName);
  await pressControl('radio', countryName);
  await pressButton('Continue');
}

export async function completeOnboarding() {
  await pressControl('checkbox', 'Stress');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Start free trial');
}

export async function submitSignIn({ email, password }) {
  await fillField('E-mail address', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out and keep it');
}

export async function deleteAccount(confirmationText = 'DELETE') {
  await pressButton('Settings');
  await pressButton('Delete account');
  await fillField('Type DELETE to confirm', confirmationText);
  await pressButton('Delete my account');
}

/** Returns the links of each mail to `recipient` that has any, oldest first. */
export async function fetchMailLinks(phone, recipient) {
  return (await phone.apiControls.fetchMail())
    .filter((message) => message.to === recipient)
    .map((message) => extractMailLinks(message.text))
    .filter((links) => links.pageUrl !== null);
}

export const fetchLatestAppUrl = async (phone, recipient) =>
  (await fetchMailLinks(phone, recipient)).at(-1).appUrl;

export async function openLatestLink(phone, recipient) {
  phone.device.links.emitUrl(await fetchLatestAppUrl(phone, recipient));
}

/** Returns the stored `[name, value]` pairs that contain one of `markers`. */
export function findStoredItems(phone, markers) {
  return [...phone.fileContents, ...phone.storedValues, ...phone.secureValues].filter((item) =>
    markers.some((marker) => item.join().includes(marker)),
  );
}

export const readAuthorization = (phone, userId) =>
  `Bearer ${JSON.parse(phone.secureValues.get(`user.${userId}.sessionToken`))}`;

/** Sends a request with `user`'s session from outside the app, as another client would. */
export async function sendExternalRequest({ phone, user }, method, path) {
  const headers = { Authorization: readAuthorization(phone, user.userId) };
  await fetch(phone.apiUrl + path, { method, headers });
}

/** Runs `handleRequest(sendRequest)` in place of each `route`, such as 'GET /account'. */
export function interceptRequests(phone, route, handleRequest) {
  phone.interceptCalls(({ name, callArguments: [url, options] }, runOriginal) => {
    const isMatch =
      name === 'network.fetch' && `${options.method} ${new URL(url).pathname}` === route;
    return isMatch ? handleRequest(runOriginal) : runOriginal();
  });
}

/** Lets the server handle `route`, and withholds its responses until `releaseResponses()`. */
export function delayResponses(phone, route) {
  const delay = { responseCount: 0 };
  const release = new Promise((resolve) => (delay.releaseResponses = resolve));
  interceptRequests(phone, route, async (sendRequest) => {
    const response = await sendRequest();
    delay.responseCount += 1;
    await release;
    return response;
  });
  return delay;
}

export async function launchFreshInstall() {
  const phone = await createPhone();
  return { phone, services: await launchApp(phone) };
}

/** Returns a signed-in phone with one entry and 5 queued sparks. */
export async function createPhoneWithData() {
  const account = await createSignedInPhone();
  await storeEntries(account.user, [{ date: '2027-03-01', freeText: 'A private entry' }]);
  await awardJournalDays(account.user, { startDate: '2027-03-01', dayCount: 1 });
  return account;
}

export async function launchWithData() {
  const account = await createPhoneWithData();
  await launchApp(account.phone);
  return account;
}

export const findUserItems = ({ phone, user, email }) =>
  findStoredItems(phone, [user.userId, email]);
