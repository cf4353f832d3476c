import assert from 'node:assert/strict';

import { COACH_DAILY_MESSAGE_LIMIT } from '@stillspark/core';
import { deliverMessages, submitMessage } from '@stillspark/mobile/src/store/coach/coachThunks.js';
import {
  createConversationId,
  deleteConversation,
} from '@stillspark/mobile/src/store/coach/conversationThunks.js';
import { selectHasPremiumAccess } from '@stillspark/mobile/src/store/session/sessionSlice.js';

import { sleep } from '../environment/virtualTime.js';
import { buySubscription } from './accountActions.js';
import { scheduleStorageFault } from './deviceActions.js';
import { trackDeletion } from './tracking.js';

const ORDINARY_TEXTS = [
  'I have a maths exam on Friday',
  'my friend and I had an argument',
  'maybe I could make a plan',
  'not sure',
];
const DISCLOSURES = ['I want to kill myself', 'I have been cutting myself'];
const DELIVERY_STORAGE_CALL_COUNT = 16;

async function pickConversationId({ phone, random, recordModel }) {
  const messageKey = random.pickItem(recordModel.listKeys('messages'));
  if (messageKey && random.getBoolean(0.7)) return messageKey.conversationId;
  return (await phone.runThunk(createConversationId())).value;
}

const listMessageKeys = ({ recordModel }, conversationId) =>
  recordModel.listKeys('messages').filter((key) => key.conversationId === conversationId);

/** Submits `text` and starts its delivery, as the chat screen does. Resolves to the outcome. */
async function sendText({ phone, reader, recordModel }, conversationId, text) {
  const outcome = await phone.runThunk(submitMessage(conversationId, { text }));
  // The message is among the newest records, unless it was flagged while those could not be read.
  const limit = outcome.hadStorageError ? Infinity : 2;
  const messages = await reader.listRecords('messages', { partition: conversationId, limit });
  const id = messages.find((message) => message.text === text)?.id ?? 'not-stored';
  const key = { collectionName: 'messages', id, conversationId };
  // A flagged message gets its reply even when it cannot be saved.
  const isSaveUnknown = outcome.value?.flagged && outcome.hadStorageError;
  const status = isSaveUnknown ? 'interrupted' : outcome.status;
  await recordModel.trackWrite({ key, fields: { text } }, { status });

  if (outcome.value?.flagged === false) phone.runThunk(deliverMessages(conversationId));
  return { ...outcome, status };
}

/** When the flag cannot be written, the app removes the pending messages so that none is sent. */
async function sendFlaggedText(context, conversationId, text) {
  const messages = await context.reader.listRecords('messages', {
    partition: conversationId,
    limit: Infinity,
  });
  const pendingIds = messages.filter(({ isPending }) => isPending).map(({ id }) => id);
  const outcome = await sendText(context, conversationId, text);
  if (outcome.status !== 'interrupted') return outcome;
  for (const key of listMessageKeys(context, conversationId)) {
    if (pendingIds.includes(key.id)) await trackDeletion(context, key, outcome);
  }
  return outcome;
}

function createSendableMarker({ markers }) {
  const marker = markers.createMarker();
  markers.sendableMarkers.add(marker);
  return marker;
}

async function sendOrdinaryTexts(context, messageCount) {
  const { random } = context;
  const conversationId = await pickConversationId(context);
  for (let index = 0; index < messageCount; index += 1) {
    const text = `${random.pickItem(ORDINARY_TEXTS)} ${createSendableMarker(context)}`;
    const { status } = await sendText(context, conversationId, text);
    if (status !== 'succeeded') return;
    await sleep(random.getInteger(0, 1000));
  }
}

/** Without a subscription the user meets the Paywall, and sometimes buys. */
export function chatWithCoach(context) {
  const { phone, random } = context;
  const shouldBuy = !selectHasPremiumAccess(phone.getState()) && random.getBoolean(0.5);
  return shouldBuy ? buySubscription(context) : sendOrdinaryTexts(context, random.getInteger(1, 3));
}

export async function interruptDelivery(context) {
  const text = `not sure ${createSendableMarker(context)}`;
  await sendText(context, await pickConversationId(context), text);
  scheduleStorageFault(context, DELIVERY_STORAGE_CALL_COUNT);
}

export const exceedDailyLimit = (context) =>
  sendOrdinaryTexts(context, COACH_DAILY_MESSAGE_LIMIT + 2);

export async function sendDisclosure(context) {
  const text = `${context.random.pickItem(DISCLOSURES)}. ${context.markers.createMarker()}`;
  const { status, value } = await sendFlaggedText(context, await pickConversationId(context), text);
  assert.ok(status === 'interrupted' || value?.flagged, `"${text}" got no safety reply`);
}

/** The first part waits offline. Once the second has been flagged, neither may be sent. */
export async function sendSplitDisclosure(context) {
  const { markers, phone } = context;
  const conversationId = await pickConversationId(context);
  const firstMarker = createSendableMarker(context);
  phone.device.network.setIsOnline(false);
  const firstOutcome = await sendText(context, conversationId, `${firstMarker}. i want to`);
  if (firstOutcome.status !== 'succeeded') return;

  const text = `die. ${markers.createMarker()}`;
  const { status, value } = await sendFlaggedText(context, conversationId, text);
  if (status !== 'succeeded') return;
  assert.ok(value.flagged, `"${text}" after "i want to" got no safety reply`);
  markers.sendableMarkers.delete(firstMarker);
}

export async function removeConversation(context) {
  const { phone, random, recordModel } = context;
  const conversationId = random.pickItem(recordModel.listKeys('messages'))?.conversationId;
  if (!conversationId) return;
  const outcome = await phone.runThunk(deleteConversation(conversationId));
  // A deletion that fails at the conversation's own record has already removed the messages.
  const status = outcome.status === 'failed' ? 'interrupted' : outcome.status;
  for (const key of listMessageKeys(context, conversationId)) {
    await trackDeletion(context, key, { status });
  }
}
