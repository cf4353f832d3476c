import { i18n } from '../../locales/index.js';
import { getReplyId } from '../../services/coachService.js';
import { createUuid } from '../../services/ids.js';
import { getUpdateTimestamp } from '../updateTimestamp.js';

const readUuidTimestamp = (id) => Number.parseInt(id.slice(0, 8) + id.slice(9, 13), 16);

/** Returns an id that sorts after that of `previousMessage`, even if the clock has been set back. */
export function createMessageId(previousMessage, { clock, getRandomBytes }) {
  const previousTimestamp = previousMessage ? readUuidTimestamp(previousMessage.id) : 0;
  const now = clock.getNow();
  return createUuid(
    now <= previousTimestamp ? new Date(previousTimestamp + 1) : now,
    getRandomBytes,
  );
}

export function buildReply(message, fields) {
  return { ...fields, id: getReplyId(message.id), role: 'coach' };
}

/** Drops the copy of a shared entry, which must not outlive the entry in the journal. */
export function settleMessage({ sharedEntry, ...message }, { flagged }) {
  return { ...message, flagged, isPending: false };
}

/**
 * Returns `{ conversation, messages }` as they are stored. The title and the preview come only
 * from an unflagged reply, so neither can reveal a flagged message.
 */
export function buildRecords({ conversation, messages, now }) {
  const reply = messages.find(({ role, flagged }) => role === 'coach' && !flagged);
  const topic = conversation.topic ?? reply?.topic ?? null;
  const addTimestamps = (record) => ({
    createdAt: now.toISOString(),
    ...record,
    updatedAt: getUpdateTimestamp(record, now),
  });

  return {
    conversation: addTimestamps({
      ...conversation,
      topic,
      title: i18n.t([`coach.topics.${topic}`, 'coach.untitled']),
      preview: reply?.text ?? conversation.preview ?? null,
    }),
    messages: messages.map((message) =>
      addTimestamps({ ...message, conversationId: conversation.id }),
    ),
  };
}
