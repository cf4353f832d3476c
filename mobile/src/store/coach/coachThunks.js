import { safetyReplies } from '@stillspark/content/builtIn';
import {
  buildCoachContext,
  getSafetyReplyId,
  isBlank,
  screenCoachMessage,
  validateCoachMessage,
  validateSharedEntry,
} from '@stillspark/core';

import { AppError, assertValid, ignoreAppError } from '../../services/appError.js';
import { defineUserThunk } from '../defineUserThunk.js';
import { refreshAccount } from '../session/accountThunks.js';
import { selectHasPremiumAccess } from '../session/sessionSlice.js';
import { buildReply, createMessageId, settleMessage } from './coachRecords.js';
import {
  deliveryChanged,
  selectPendingMessages,
  selectRemainingMessageCount,
  selectThread,
} from './coachSlice.js';
import { loadContext, storeMessages, storeSafetyReply } from './conversationThunks.js';
import { countReply, exhaustAllowance, loadUsage } from './usageThunks.js';

// These refusals show that the cached account is out of date.
const STALE_ACCOUNT_CODES = ['subscription_required', 'consent_pending'];

/** Pasted text can hold NUL, which the API refuses. */
const cleanText = (text) => text.replaceAll('\0', '').trim();

/** Screens `message` with the same earlier texts that the server would see. */
function screenMessage(message, earlierMessages) {
  const texts = buildCoachContext([...earlierMessages, message])
    .filter(({ role }) => role === 'user')
    .map(({ text }) => text);
  return screenCoachMessage({ ...message, previousTexts: texts.slice(0, -1) });
}

function assertSendable({ text, sharedEntry }, state) {
  assertValid(validateCoachMessage(text));
  if (sharedEntry !== undefined) assertValid(validateSharedEntry(sharedEntry));
  if (!selectHasPremiumAccess(state)) throw new AppError('subscription_required');
  if (selectRemainingMessageCount(state) === 0) throw new AppError('daily_limit_reached');
}

/**
 * Screens a message before any other check. A flagged one gets its reply at once; any other is
 * stored as pending, for deliverMessages. Resolves to `{ flagged }`.
 */
export const submitMessage = defineUserThunk(
  async ({ dispatch, getState, services }, conversationId, { text, sharedEntry }) => {
    const loading = dispatch(loadContext(conversationId));
    // A message is screened even when the records cannot be opened.
    await loading.catch(ignoreAppError);

    const { messages } = selectThread(getState(), conversationId);
    const message = {
      id: createMessageId(messages.at(-1), services.device),
      role: 'user',
      text: cleanText(text),
      flagged: false,
      isPending: true,
      hasSharedEntry: sharedEntry !== undefined,
      sharedEntry: sharedEntry && cleanText(sharedEntry),
    };
    const { flagged, ...risk } = screenMessage(message, messages);
    if (flagged && !isBlank(text)) {
      const pendingMessages = [...selectPendingMessages(getState(), conversationId), message];
      const reply = { text: safetyReplies[getSafetyReplyId(risk)], risk };
      // The reply is on screen even if it cannot be saved, and no error may distract from it.
      await dispatch(storeSafetyReply(conversationId, { pendingMessages, reply })).catch(
        ignoreAppError,
      );
      return { flagged: true };
    }

    await loading;
    await dispatch(loadUsage());
    assertSendable(message, getState());
    await dispatch(storeMessages(conversationId, [message]));
    return { flagged: false };
  },
);

const deliverMessage = defineUserThunk(async ({ dispatch, getState, user }, message) => {
  const { id: messageId, conversationId, sharedEntry } = message;
  const { messages } = selectThread(getState(), conversationId);
  const context = buildCoachContext(messages.filter(({ id }) => id <= messageId));
  const reply = await user.coach.requestReply({ messageId, messages: context, sharedEntry });

  // The message may have been deleted or flagged during the request.
  const pendingMessages = selectPendingMessages(getState(), conversationId);
  if (pendingMessages[0]?.id !== messageId) return;
  if (reply.flagged) {
    await dispatch(storeSafetyReply(conversationId, { pendingMessages, reply }));
    return;
  }
  // The reply is saved first: after an interruption the message is still pending, never unanswered.
  const exchange = [buildReply(message, reply), settleMessage(message, { flagged: false })];
  await dispatch(storeMessages(conversationId, exchange));
  // The server keeps the binding count, so a failure here must not stop the delivery.
  await dispatch(countReply()).catch(ignoreAppError);
});

/** Sends the pending messages of a conversation in order, and rejects at the first failure. */
export const deliverMessages = defineUserThunk(
  async ({ dispatch, getState, user }, conversationId) => {
    const findNextMessage = () => selectPendingMessages(getState(), conversationId)[0];
    // The delivery that is under way also takes the messages that were added since it began.
    if (selectThread(getState(), conversationId).isDelivering) return;

    dispatch(deliveryChanged({ conversationId, isDelivering: true }));
    try {
      await dispatch(loadContext(conversationId));
      while (findNextMessage()) await dispatch(deliverMessage(findNextMessage()));
    } catch (error) {
      dispatch(deliveryChanged({ conversationId, isDelivering: false, errorCode: error.code }));
      if (error.code === 'daily_limit_reached') await dispatch(exhaustAllowance());
      if (STALE_ACCOUNT_CODES.includes(error.code)) {
        dispatch(refreshAccount()).catch(ignoreAppError);
      }
      throw error;
    }
    dispatch(deliveryChanged({ conversationId, isDelivering: false }));
    await user.coach.pruneOutbox(conversationId);
  },
);

/** With an empty outbox, this reads one stored value and no file. */
export const resendCoachMessages = defineUserThunk(async ({ dispatch, getState, user }) => {
  if (!selectHasPremiumAccess(getState())) return;
  for (const conversationId of await user.coach.readOutbox()) {
    await dispatch(deliverMessages(conversationId)).catch(ignoreAppError);
  }
});
