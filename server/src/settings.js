import { validateEmail } from '@stillspark/core';
import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from 'zod';

const describeError = (expectation) => ({
  error: ({ input }) => (input === undefined ? 'is not set' : `must be ${expectation}`),
});

const getMailAddress = (mailFrom) => parseAddresses(mailFrom)[0]?.address ?? '';

function checkTlsVariables({ TLS_CERT_FILE, TLS_KEY_FILE, TRUSTED_PROXY_ADDRESSES }, context) {
  const reportIssue = (name, message) =>
    context.addIssue({ code: 'custom', path: [name], message });
  if (TLS_CERT_FILE && !TLS_KEY_FILE) reportIssue('TLS_KEY_FILE', 'is not set');
  if (TLS_KEY_FILE && !TLS_CERT_FILE) reportIssue('TLS_CERT_FILE', 'is not set');
  if (!TLS_CERT_FILE && !TLS_KEY_FILE && !TRUSTED_PROXY_ADDRESSES) {
    reportIssue('TLS_CERT_FILE', 'with TLS_KEY_FILE, or TRUSTED_PROXY_ADDRESSES, must be set');
  }
}

export const databaseVariables = z.object({
  DATABASE_URL: z.string(describeError('a postgres:// URL')).regex(/^postgres(ql)?:\/\//),
});

export const mailVariables = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, ...describeError('an smtp:// or smtps:// URL') }),
  MAIL_FROM: z
    .string('is not set')
    .refine(
      (mailFrom) => validateEmail(getMailAddress(mailFrom)) === null,
      'must be an e-mail address, with or without a name',
    ),
  PUBLIC_URL: z
    .string(describeError('an https:// URL without a path'))
    .regex(/^https:\/\/[\w.:[\]-]+\/?$/i)
    .transform((url) => url.replace(/\/$/, '')),
});

export const serverVariables = z
  .object({
    ...databaseVariables.shape,
    ...mailVariables.shape,
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXY_ADDRESSES: z.string().optional(),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce
      .number('must be an integer from 0 to 65535')
      .int()
      .min(0)
      .max(65535)
      .default(3000),
  })
  // Without `when`, zod skips this check as soon as another variable is missing.
  .superRefine(checkTlsVariables, { when: () => true });

/** Returns the variables of `schema`. The error names every problem, and never a value. */
export function readVariables(schema, environment = process.env) {
  const nonEmptyEntries = Object.entries(environment)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!error) return data;
  const lines = error.issues.map(({ path, message }) => `  ${path[0]} ${message}`);
  throw new Error(['Invalid environment:', ...lines].join('\n'));
}

/** Returns the `config` dependency of the application and its tasks. */
export function buildConfig({ PUBLIC_URL, MAIL_FROM }) {
  return {
    publicUrl: PUBLIC_URL,
    contactEmail: getMailAddress(MAIL_FROM),
    appLinkPrefix: 'stillspark://',
  };
}
