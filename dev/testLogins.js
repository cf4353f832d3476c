const TEST_PASSWORD = 'stillspark-dev';

/** The accounts that the development API seeds. The development panel lists them too. */
export const testLogins = [
  { id: 'new', label: 'New user', email: 'new@stillspark.test' },
  { id: 'history', label: 'A month of history', email: 'history@stillspark.test' },
  { id: 'expired', label: 'Trial expired', email: 'expired@stillspark.test' },
  { id: 'pending', label: 'Awaiting consent', email: 'pending@stillspark.test' },
].map((login) => ({ ...login, password: TEST_PASSWORD }));
