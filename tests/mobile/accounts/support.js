import { extractMailLinks } from '@stillspark/dev/mailLinks.js';
import { screen } from '@testing-library/react-native';

import { generateEmail } from '../../support/apiClient.js';
import { awardJournalDays, storeEntries } from '../../support/testAccount.js';
import { fillField, pressButton, pressControl } from '../support/actions.js';
import { createPhone, createSignedInPhone, launchApp } from '../support/app.js';

export const NEW_PASSWORD = 'purple paper lantern';

// Later than both the lifetime of a sign-in link and the limit for a recent sign-in.
export const HALF_AN_HOUR_LATER = '2027-03-01T19:30:00+01:00';
export const ONBOARDING_TITLE = 'What would you like help with?';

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
export async function submitSignUp({ email = generateEmail(), password = NEW_PASSWORD } = {}) {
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

/** Returns the links of each mail to `recipient` that has any, oldest first. */
export async function fetchMailLinks(phone, recipient) {
  return (await phone.apiControls.fetchMail())
    .filter((message) => message.to === recipient)
    .map((message) => extractMailLinks(message.text))
    .filter((links) => links.pageUrl !== null);
}

const fetchLatestAppUrl = async (phone, recipient) =>
  (await fetchMailLinks(phone, recipient)).at(-1).appUrl;

export async function openLatestLink(phone, recipient) {
  phone.device.links.emitUrl(await fetchLatestAppUrl(phone, recipient));
}

export async function launchThroughLatestLink(phone, email) {
  phone.device.links.initialUrl = await fetchLatestAppUrl(phone, email);
  return launchApp(phone);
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

/** Opens Sign in on a new phone, and returns it with the credentials of an existing account. */
export async function openSignIn() {
  const { email, password } = await createSignedInPhone();
  const phone = await createPhone();
  const services = await launchApp(phone);
  await pressButton('Sign in');
  return { phone, services, email, password };
}

export async function requestLink({ isPasswordReset = false } = {}) {
  const account = await openSignIn();
  await fillField('E-mail address', account.email);
  if (isPasswordReset) await pressButton('Forgot password?');
  await pressButton('E-mail me a link');
  await screen.findByText('Check your e-mail');
  return account;
}
