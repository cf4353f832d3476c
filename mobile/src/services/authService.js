/** The API's public routes. */
export function createAuthService(sendRequest) {
  return {
    /** Resolves to null without a password: the session then comes from the mailed link. */
    signUp: (registration) => sendRequest('POST', '/auth/signup', { body: registration }),
    signIn: (credentials) => sendRequest('POST', '/auth/signin', { body: credentials }),
    requestSignInLink: (email) => sendRequest('POST', '/auth/link', { body: { email } }),
  };
}
