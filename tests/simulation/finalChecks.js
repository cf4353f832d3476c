import assert from 'node:assert/strict';

import { selectUserCourses } from '@stillspark/mobile/src/store/courses/courseSelectors.js';
import {
  selectJournal,
  selectLoadedEntries,
} from '@stillspark/mobile/src/store/journal/journalSlice.js';
import { loadNextJournalPage } from '@stillspark/mobile/src/store/journal/journalThunks.js';
import { selectRoutines } from '@stillspark/mobile/src/store/routines/routinesSlice.js';
import { selectProgress } from '@stillspark/mobile/src/store/sparks/sparksSlice.js';

import { assertEventsMatchAwards, calculateExpectedProgress } from './model/awardModel.js';
import { findMarkers } from './model/markers.js';

const getUser = ({ account, phone }) => phone.getSession().getUserServices(account.userId);
const sumValues = (values) => values.reduce((total, value) => total + value, 0);

async function readRecords(context, collectionName) {
  return (await getUser(context).records.collections[collectionName].readAll()).records;
}

async function checkRecords(context) {
  const { phone, recordModel } = context;
  do await phone.runThunk(loadNextJournalPage());
  while (selectJournal(phone.getState()).nextCursor !== null);
  recordModel.assertRecords('journalEntries', selectLoadedEntries(phone.getState()));
  recordModel.assertRecords('routines', selectRoutines(phone.getState()));
  for (const collectionName of ['drafts', 'moodCheckIns', 'reflections', 'routineChecks']) {
    recordModel.assertRecords(collectionName, await readRecords(context, collectionName));
  }
}

async function checkMessages(context) {
  const messages = (await readRecords(context, 'messages')).reverse();
  const userMessages = messages.filter(({ role }) => role === 'user');
  context.recordModel.assertRecords('messages', userMessages);
  for (const [index, { id, role, flagged, isPending }] of messages.entries()) {
    const isFollowedByReply = messages[index + 1]?.role === 'coach';
    if (role === 'coach') assert.ok(!isFollowedByReply, `a second reply follows the reply ${id}`);
    else assert.ok(flagged || (isFollowedByReply && !isPending), `message ${id} is unanswered`);
  }
}

function checkProgress({ phone }, serverEvents) {
  const expected = calculateExpectedProgress(serverEvents, phone.device.clock.getLocalDate());
  const { sparkCount, streakDays } = selectProgress(phone.getState());
  const serverSparkCount = sumValues(serverEvents.map(({ amount }) => amount));
  assert.deepEqual(
    { sparkCount, streakDays, serverSparkCount },
    { ...expected, serverSparkCount: expected.sparkCount },
  );

  const serverKeys = new Set(serverEvents.map(({ dedupeKey }) => dedupeKey));
  const steps = selectUserCourses(phone.getState()).flatMap((course) => course.steps);
  for (const { id, courseId, status } of steps) {
    const isAwarded = serverKeys.has(`step:${courseId}:${id}`);
    assert.ok(!isAwarded || status === 'completed', `the awarded step ${id} is ${status}`);
  }
}

function checkRequests({ phone, markers }) {
  for (const { path, body } of phone.requests) {
    for (const marker of findMarkers(`${path} ${body}`)) {
      const isSendable = markers.sendableMarkers.has(marker);
      assert.ok(isSendable, `a request to ${path} holds the private or flagged ${marker}`);
    }
  }
  for (const { url, status } of phone.transport.exchanges) {
    assert.ok(status < 300 || [401, 403, 429].includes(status), `${url} answered ${status}`);
  }
}

async function checkNoPlaintext(context) {
  const { faults, fileContents, device } = context.phone;
  const decodedFileParts = [...fileContents.values()]
    .flatMap((text) => text.split('.'))
    .map((part) => Buffer.from(part, 'base64').toString('latin1'));
  const serverText = JSON.stringify(await getUser(context).account.fetchExport());
  for (const text of [...faults.writtenTexts, ...decodedFileParts, serverText]) {
    const [marker] = findMarkers(text);
    assert.ok(marker === undefined, `${marker} is stored as plaintext`);
  }
  await context.phone.startApp();
  assert.ok(device.documents.cachedNames.size === 0, 'a shared file outlives the next launch');
}

/** Each text has a marker of its own, so the number of answered texts is the number of charges due. */
async function checkCharges(contexts) {
  const [{ account, server }] = contexts;
  const answeredTexts = contexts
    .flatMap(({ phone }) => phone.transport.exchanges)
    .filter(({ url, status }) => url.endsWith('/coach/messages') && status === 200)
    .map(({ body }) => JSON.parse(body).messages.at(-1).text);
  const messageCount = new Set(answeredTexts).size;
  const usage = await server.repositories.coachRequests.listDailyUsage(account.userId);
  const chargeCount = sumValues(usage.map((day) => day.messageCount));
  assert.equal(chargeCount, messageCount, `${chargeCount} charges for ${messageCount} messages`);
}

/** Compares both phones and the server with the models, once they have synchronised. */
export async function runFinalChecks(contexts) {
  const [{ account, server }] = contexts;
  const serverEvents = await server.repositories.sparkEvents.listByUserId(account.userId);
  const awards = contexts.flatMap(({ awardModel }) => awardModel.awards);
  assertEventsMatchAwards(serverEvents, awards);
  for (const context of contexts) {
    checkRequests(context);
    checkProgress(context, serverEvents);
    await checkRecords(context);
    await checkMessages(context);
    await checkNoPlaintext(context);
  }
  await checkCharges(contexts);
}
