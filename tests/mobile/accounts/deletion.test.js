import { screen, waitFor } from '@testing-library/react-native';

import { failRequest, interceptRequests } from '../../support/phoneFaults.js';
import { deleteAccount, findWelcomeScreen, pressButton, submitSignIn } from '../support/actions.js';
import { launchApp, launchSignedInApp } from '../support/app.js';
import { findUserItems, launchWithData } from './support.js';

const DELETED_TEXT = 'Your account has been deleted.';

describe('acceptance check 10: delete account', () => {
  async function deleteAccountWithData() {
    const account = await launchWithData();
    await deleteAccount();
    await screen.findByText(DELETED_TEXT);
    return account;
  }

  test('signs the user out', async () => {
    await deleteAccountWithData();

    expect(await findWelcomeScreen()).toBeOnTheScreen();
  });

  test('leaves no local data', async () => {
    expect(findUserItems(await deleteAccountWithData())).toEqual([]);
  });

  test('makes a later sign-in fail', async () => {
    const account = await deleteAccountWithData();
    await pressButton('Sign in');
    await submitSignIn(account);

    expect(await screen.findByRole('alert')).toHaveTextContent(/don't match/);
  });
});

describe('deletion', () => {
  test('accepts the keyword in any case or spacing', async () => {
    await launchSignedInApp();
    await deleteAccount(' De lete ');

    expect(await screen.findByText(DELETED_TEXT)).toBeOnTheScreen();
  });

  test('refuses another word', async () => {
    await launchSignedInApp();
    await deleteAccount('delet');

    expect(await screen.findByRole('alert')).toHaveTextContent('Type the word DELETE first.');
  });

  test('says that it waits for a connection when offline', async () => {
    const { phone } = await launchSignedInApp();
    phone.device.network.setIsOnline(false);
    await deleteAccount();

    expect(await screen.findByText(/as soon as the app can connect/)).toBeOnTheScreen();
  });

  test('is completed before the next sign-in request', async () => {
    const account = await launchWithData();
    const handleDeletion = jest.fn(failRequest);
    interceptRequests(account.phone, 'DELETE /account', handleDeletion);
    await deleteAccount();
    await waitFor(() => expect(handleDeletion).toHaveBeenCalled());
    account.phone.interceptCalls(null);
    await pressButton('Sign in');
    await submitSignIn(account);

    expect(await screen.findByRole('alert')).toHaveTextContent(/don't match/);
  });

  test.each([
    ['its response is lost', ({ callArguments }) => callArguments[1]?.method === 'DELETE'],
    ['the wipe is interrupted', ({ name }) => name === 'secureStore.removeItem'],
  ])('leaves an empty phone after the next launch when %s', async (description, isLastCall) => {
    const account = await launchWithData();
    const { phone } = account;
    const killProcess = jest.fn(phone.killProcess);
    phone.interceptCalls((call, runOriginal) =>
      isLastCall(call) ? runOriginal().then(killProcess) : runOriginal(),
    );
    await deleteAccount();
    await waitFor(() => expect(killProcess).toHaveBeenCalled());
    phone.interceptCalls(null);
    await launchApp(phone);
    await findWelcomeScreen();

    await waitFor(() => expect(findUserItems(account)).toEqual([]));
  });
});
