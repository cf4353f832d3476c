/** For each token purpose, the page that offers a new link. */
export const LINK_REQUEST_PAGES = {
  sign_in: {
    template: 'linkRequest',
    title: 'Get a sign-in link',
    paragraphs: ['Enter your e-mail address and we’ll send you a link that signs you in.'],
    form: { action: '/auth/link', fieldName: 'email' },
  },

  consent: {
    template: 'linkRequest',
    title: 'Give or withdraw consent',
    paragraphs: [
      'For parents and guardians. Enter the address where you got our e-mail, and we’ll send you a link to review your decision.',
    ],
    form: { action: '/consent/link', fieldName: 'guardianEmail' },
  },

  delete_account: {
    template: 'linkRequest',
    title: 'Delete your account',
    paragraphs: [
      'Enter the address you signed up with, and we’ll send you a link to check that it’s you. Nothing is deleted until you confirm.',
    ],
    form: { action: '/account/deletion/link', fieldName: 'email' },
    showsDeletionFacts: true,
  },

  // Only a signed-in user can ask for this link, so the page leads to the app.
  verify_email: {
    template: 'openApp',
    title: 'Confirm your address',
    paragraphs: [
      'If Settings in the app still shows your address as unconfirmed, you can ask for a new link there.',
    ],
  },
};
