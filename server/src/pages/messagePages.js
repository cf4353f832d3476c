export const LINK_SENT_PAGE = {
  template: 'message',
  title: 'Check your inbox',
  isSuccess: true,
  paragraphs: [
    'If we know that address, a link is on its way.',
    'Nothing after a few minutes? Look in your spam folder, and check the spelling of the address.',
  ],
};

export const CONSENT_DECISION_PAGES = {
  grant: {
    template: 'message',
    title: 'Thank you, they can start',
    isSuccess: true,
    paragraphs: [
      'Your consent is saved. Stillspark will be ready the next time they open it.',
      'We’re sending you an e-mail that explains how to withdraw it. You can close this page.',
    ],
  },
  decline: {
    template: 'message',
    title: 'Your answer is saved',
    isSuccess: true,
    paragraphs: [
      'Without your consent the account is paused, and we’ll delete it within 30 days. Quick help and the helplines stay available to them.',
    ],
    link: { label: 'Change my decision', url: '/consent/link' },
  },
};

export const ACCOUNT_DELETED_PAGE = {
  template: 'message',
  title: 'Your account is deleted',
  isSuccess: true,
  paragraphs: [
    'Your writing is still on your phone. Open the app to export or erase it.',
    'If you had a subscription, remember to cancel it in your phone’s app store.',
  ],
};

export const RATE_LIMITED_PAGE = {
  template: 'message',
  title: 'Too many tries for now',
  paragraphs: ['If you asked for a link, look for it in your inbox. You can try again in an hour.'],
};

export const SERVER_ERROR_PAGE = {
  template: 'message',
  title: 'Something went wrong',
  paragraphs: ['The problem is on our side. Please go back and try again in a few minutes.'],
};

export const NOT_FOUND_PAGE = {
  template: 'message',
  title: 'There’s no page here',
  paragraphs: ['If you copied this link from an e-mail, check that you got all of it.'],
};
