import { GUARDIAN_FACTS } from '../consent/guardianFacts.js';

const composeConsentRequest = ({ user, tokenUrl, config }) => ({
  subject: 'A teenager is asking for your consent to use Stillspark',
  heading: 'Can they use Stillspark?',
  paragraphs: [
    `${user.email} has signed up for Stillspark and named you as their parent or guardian. Because of their age, they need your consent first.`,
  ],
  action: { label: 'Review and decide', url: tokenUrl },
  facts: GUARDIAN_FACTS,
  notes: [
    'The link works once, for 7 days. If you don’t know this person, ignore this e-mail. Without consent, we delete the account and your address after 30 days.',
    `Questions? Write to ${config.contactEmail}.`,
  ],
});

const composeConsentReview = ({ user, tokenUrl }) => ({
  subject: 'Review your consent for Stillspark',
  heading: 'Review your consent',
  paragraphs: [`You agreed that ${user.email} can use Stillspark. You can withdraw that here.`],
  action: { label: 'Review consent', url: tokenUrl },
  notes: ['The link works once, for 7 days. If you ignore this e-mail, nothing changes.'],
});

/** For each mail type, a function from `{ user, tokenUrl, config }` to the view of the templates. */
export const MAIL_COMPOSERS = {
  sign_in: ({ tokenUrl }) => ({
    subject: 'Your Stillspark sign-in link',
    heading: 'Sign in to Stillspark',
    paragraphs: [
      'Open this link on the phone that has Stillspark. If you forgot your password, you can choose a new one once you’re in.',
    ],
    action: { label: 'Sign in', url: tokenUrl },
    notes: [
      'The link works once, for 10 minutes. Don’t pass it on. If you didn’t ask for it, you can ignore this e-mail.',
    ],
  }),

  verify_email: ({ tokenUrl }) => ({
    subject: 'Confirm your e-mail address for Stillspark',
    heading: 'Is this your address?',
    paragraphs: [
      'Confirm it so you can always get back into your account. Open this link on the phone where you’re signed in to Stillspark.',
    ],
    action: { label: 'Confirm my address', url: tokenUrl },
    notes: ['The link works once, for 7 days. If this wasn’t you, you can ignore this e-mail.'],
  }),

  delete_account: ({ tokenUrl }) => ({
    subject: 'Delete your Stillspark account',
    heading: 'Delete your account?',
    paragraphs: [
      'This link opens a page where you can delete your Stillspark account. Nothing happens until you confirm there.',
    ],
    action: { label: 'Continue to deletion', url: tokenUrl },
    notes: [
      'The link works once, for 1 hour. If you didn’t ask for it, ignore this e-mail and your account stays as it is.',
    ],
  }),

  consent: (mail) =>
    mail.user.consentState === 'granted' ? composeConsentReview(mail) : composeConsentRequest(mail),

  consent_granted: ({ user, config }) => ({
    subject: 'You’ve given consent for Stillspark',
    heading: 'Thank you',
    paragraphs: [
      `${user.email} can now use Stillspark.`,
      'You can withdraw your consent at any time with the link below. The account then pauses, and we delete it after 30 days. Their writing stays on their phone.',
    ],
    action: { label: 'Review or withdraw consent', url: `${config.publicUrl}/consent/link` },
    notes: [`If this wasn’t you, or you have questions, write to ${config.contactEmail}.`],
  }),

  test: ({ config }) => ({
    subject: 'Stillspark test mail',
    heading: 'Mail is working',
    paragraphs: ['If the link below opens the privacy notice, links in e-mails work too.'],
    action: { label: 'Open the privacy notice', url: `${config.publicUrl}/privacy` },
    notes: ['An operator sent this e-mail to check the mail settings.'],
  }),
};
