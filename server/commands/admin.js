import { DAY_MS, normalizeEmail, validateEmail } from '@stillspark/core';

import { exportUserData } from '../src/account/dataRightsService.js';
import { saveSubscription } from '../src/entitlement/entitlementService.js';
import { renderMail } from '../src/mail/renderMail.js';
import { createSmtpMailer } from '../src/mail/smtpMailer.js';
import { runCommand } from '../src/runCommand.js';
import { buildConfig, mailVariables, readVariables } from '../src/settings.js';
import { runWithDatabase } from './runWithDatabase.js';

const PERIOD_DAYS_BY_PLAN = new Map([
  ['monthly', 31],
  ['annual', 366],
]);

function parseEmail(email) {
  if (validateEmail(email) !== null) throw new Error(`"${email}" is not an e-mail address.`);
  return normalizeEmail(email);
}

function runWithUser(email, runWork) {
  return runWithDatabase(async (dependencies) => {
    const user = await dependencies.repositories.users.findByEmail(parseEmail(email));
    if (!user) throw new Error(`No account has the address ${email}.`);
    return runWork(dependencies, user);
  });
}

async function sendTestMail(email) {
  const variables = readVariables(mailVariables);
  const mail = renderMail('test', { config: buildConfig(variables) });
  const mailer = createSmtpMailer(variables);
  await mailer.sendMail({ to: parseEmail(email), ...mail });
  mailer.close();
  return `The SMTP server accepted a test mail for ${email}.`;
}

function grantSubscription(email, plan) {
  const periodDays = PERIOD_DAYS_BY_PLAN.get(plan);
  if (!periodDays) throw new Error(`The plan must be monthly or annual, received "${plan}".`);

  return runWithUser(email, async ({ repositories, clock }, user) => {
    const entitlement = await repositories.entitlements.findByUserId(user.id);
    // A grant adds to the time that is left, so it never shortens a subscription.
    const startTime = Math.max(clock.getNow(), new Date(entitlement?.periodEndsAt ?? 0));
    const periodEndsAt = new Date(startTime + periodDays * DAY_MS).toISOString();
    const subscription = { plan, periodEndsAt, willRenew: false, introUsed: false };
    await saveSubscription(repositories, user.id, subscription);
    return `${user.email} has the ${plan} plan until ${periodEndsAt}.`;
  });
}

async function exportUser(email) {
  return JSON.stringify(await runWithUser(email, exportUserData), null, 2);
}

async function deleteUser(email) {
  await runWithUser(email, ({ repositories }, user) => repositories.users.deleteById(user.id));
  return `Deleted the account of ${email}.`;
}

const COMMANDS = new Map([
  ['send-test-mail', { parameters: ['<email>'], run: sendTestMail }],
  ['grant-subscription', { parameters: ['<email>', '<monthly|annual>'], run: grantSubscription }],
  ['export-user', { parameters: ['<email>'], run: exportUser }],
  ['delete-user', { parameters: ['<email>'], run: deleteUser }],
]);

function formatUsage() {
  const lines = [...COMMANDS].map(([name, { parameters }]) => `  ${name} ${parameters.join(' ')}`);
  return ['Usage: npm run admin -- <command>', ...lines].join('\n');
}

await runCommand(async () => {
  const [commandName, ...commandArguments] = process.argv.slice(2);
  const command = COMMANDS.get(commandName);
  if (command?.parameters.length !== commandArguments.length) throw new Error(formatUsage());
  console.log(await command.run(...commandArguments));
});
