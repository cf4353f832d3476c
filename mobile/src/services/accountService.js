/** The API's routes for the signed-in user's account. */
export function createAccountService({ sendRequest }) {
  return {
    fetchAccount: () => sendRequest('GET', '/account'),
    completeOnboarding: (answers) => sendRequest('POST', '/account/onboarding', answers),
    updateAccount: (changes) => sendRequest('PATCH', '/account', changes),
    verifyEmail: (token) => sendRequest('POST', '/account/verify-email', { token }),
    syncReceipt: (receipt) => sendRequest('POST', '/entitlement/sync', { receipt }),
    fetchServerTimestamp: async () => Date.parse((await sendRequest('GET', '/time')).now),
    fetchExport: () => sendRequest('GET', '/export'),
    fetchBackupKey: async () => (await sendRequest('GET', '/account/backup-key')).backupKey,
  };
}
