import { COACH_CONTEXT_MESSAGE_COUNT, INITIAL_COACH_USAGE } from '@stillspark/core';

import { createTaskQueue } from './taskQueue.js';

// A flagged message and its reply are one item of the context, so this many always fill it.
export const MESSAGE_PAGE_SIZE = 2 * COACH_CONTEXT_MESSAGE_COUNT;
export const COMPOSER_DRAFT_PREFIX = 'coach-';

/** The id sorts directly after `messageId`, and a repeated reply overwrites the first. */
export const getReplyId = (messageId) => `${messageId}-reply`;

/**
 * The coach's route and its data on the phone. The outbox holds the ids of conversations with
 * pending messages, so that finding those messages never decrypts the other conversations.
 */
export function createCoachService({ client, storage, records, drafts }) {
  const { collections } = records;
  // Operations run one at a time, so a late reply never writes into a half-deleted conversation.
  const enqueueTask = createTaskQueue();

  const readOutbox = async () => (await storage.readValue('coach.outbox')) ?? [];
  const readUsage = async () => (await storage.readValue('coach.usage')) ?? INITIAL_COACH_USAGE;

  async function updateOutbox(conversationId, { isListed }) {
    const otherIds = (await readOutbox()).filter((id) => id !== conversationId);
    await storage.writeValue('coach.outbox', isListed ? [...otherIds, conversationId] : otherIds);
  }

  const readMessagePage = (conversationId, cursor) =>
    enqueueTask(async () => ({
      conversation: await collections.conversations.findRecord({ id: conversationId }),
      ...(await collections.messages.readPage({
        partition: conversationId,
        limit: MESSAGE_PAGE_SIZE,
        cursor,
      })),
    }));

  /** Saves `messages` in order, after the outbox item and the conversation that lead to them. */
  const saveMessages = (conversation, messages) =>
    enqueueTask(async () => {
      if (messages.some(({ isPending }) => isPending)) {
        await updateOutbox(conversation.id, { isListed: true });
      }
      await collections.conversations.saveRecord(conversation);
      for (const message of messages) await collections.messages.saveRecord(message);
    });

  const removeMessageWithRetry = (key) =>
    collections.messages.removeRecord(key).catch(() => collections.messages.removeRecord(key));

  /** When the flag cannot be written, removes the stored versions, which a launch would send. */
  async function saveFlaggedMessages(conversation, messages) {
    try {
      await saveMessages(conversation, messages);
    } catch (error) {
      // An interrupted delivery may have stored a reply, which can quote its message.
      const replyKeys = messages.map((message) => ({ ...message, id: getReplyId(message.id) }));
      await Promise.allSettled([...replyKeys, ...messages].map(removeMessageWithRetry));
      throw error;
    }
  }

  /** Takes a conversation off the outbox, unless a further message has been saved meanwhile. */
  const pruneOutbox = (conversationId) =>
    enqueueTask(async () => {
      const latest = await collections.messages.readPage({ partition: conversationId, limit: 1 });
      await updateOutbox(conversationId, { isListed: latest.records[0]?.isPending });
    });

  /** The conversation's own record goes last, so an interrupted deletion can be repeated. */
  const deleteConversation = (id) =>
    enqueueTask(async () => {
      await drafts.discardDraft(COMPOSER_DRAFT_PREFIX + id);
      await collections.messages.removePartition(id);
      await collections.conversations.removeRecord({ id });
    });

  const deleteAllConversations = () =>
    enqueueTask(async () => {
      await drafts.flushDrafts();
      for (const { id } of (await collections.drafts.readAll()).records) {
        if (id.startsWith(COMPOSER_DRAFT_PREFIX)) await drafts.discardDraft(id);
      }
      await collections.messages.removeAllRecords();
      await collections.conversations.removeAllRecords();
    });

  /** Applies `getChanges(usage)` to the stored usage, and resolves to the result. */
  const updateUsage = (getChanges) =>
    enqueueTask(async () => {
      const storedUsage = await readUsage();
      const usage = { ...storedUsage, ...getChanges(storedUsage) };
      await storage.writeValue('coach.usage', usage);
      return usage;
    });

  return {
    requestReply: (request) => client.sendRequest('POST', '/coach/messages', request),
    readConversationPage: (cursor) =>
      enqueueTask(() => collections.conversations.readPage({ cursor })),
    readMessagePage,
    saveMessages,
    saveFlaggedMessages,
    deleteConversation,
    deleteAllConversations,
    readOutbox,
    pruneOutbox,
    readUsage: () => enqueueTask(readUsage),
    updateUsage,
  };
}
