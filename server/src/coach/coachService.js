import { safetyReplies } from '@stillspark/content/builtIn';
import {
  COACH_DAILY_MESSAGE_LIMIT,
  getSafetyReplyId,
  hasPremiumAccess,
  screenCoachMessage,
  validateCoachMessage,
  validateSharedEntry,
} from '@stillspark/core';

import { ApiError, createFieldError } from '../apiError.js';
import { getDateInTimeZone } from '../time.js';

function screenConversation({ messages, sharedEntry }) {
  const texts = messages.filter(({ role }) => role === 'user').map(({ text }) => text);
  return screenCoachMessage({ text: texts.at(-1), previousTexts: texts.slice(0, -1), sharedEntry });
}

function assertValidTexts({ messages, sharedEntry }) {
  for (const [index, { role, text }] of messages.entries()) {
    const errorCode = role === 'user' ? validateCoachMessage(text) : null;
    if (errorCode) throw createFieldError(`messages.${index}.text`, errorCode);
  }
  const entryErrorCode = sharedEntry === undefined ? null : validateSharedEntry(sharedEntry);
  if (entryErrorCode) throw createFieldError('sharedEntry', entryErrorCode);
}

export function createCoachService({ repositories, coach, clock }) {
  /** Counts `messageId` against the user's day. A known id is a retry, and is free. */
  async function chargeQuota(user, messageId) {
    const localDate = getDateInTimeZone(clock.getNow(), user.timezone);
    const isWithinLimit = await repositories.coachRequests.insertWithinLimit(
      { userId: user.id, messageId, localDate },
      COACH_DAILY_MESSAGE_LIMIT,
    );
    if (!isWithinLimit) throw new ApiError('daily_limit_reached');
  }

  return {
    async answerMessage({ user, entitlement }, { messageId, ...conversation }) {
      // Someone at risk gets the caring reply whatever the length, subscription or quota.
      const risk = screenConversation(conversation);
      if (risk.flagged) {
        const text = safetyReplies[getSafetyReplyId(risk)];
        return { text, flagged: true, dialogueActId: 'safety_reply' };
      }

      assertValidTexts(conversation);
      if (!hasPremiumAccess(entitlement, clock.getNow()))
        throw new ApiError('subscription_required');
      await chargeQuota(user, messageId);
      return { ...(await coach.createReply(conversation)), flagged: false };
    },
  };
}
