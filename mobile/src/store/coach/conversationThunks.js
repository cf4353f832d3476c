import { COMPOSER_DRAFT_PREFIX, MESSAGE_PAGE_SIZE } from '../../services/coachService.js';
import { defineUserThunk } from '../defineUserThunk.js';
import { buildRecords, buildReply, settleMessage } from './coachRecords.js';
import {
  conversationPageLoaded,
  conversationRemoved,
  conversationsCleared,
  messagePageLoaded,
  messagesChanged,
  selectConversation,
  selectConversationList,
  selectThread,
} from './coachSlice.js';

export const createConversationId = () => (dispatch, getState, services) => services.createId();

/** Returns the id of the composer's draft in `conversationId`, or in a new conversation. */
export const getComposerDraftId = (conversationId = 'new') =>
  COMPOSER_DRAFT_PREFIX + conversationId;

export const loadConversationPage = defineUserThunk(async ({ dispatch, getState, user }) => {
  const { isLoaded, nextCursor: cursor } = selectConversationList(getState());
  if (isLoaded && cursor === null) return;
  dispatch(conversationPageLoaded({ ...(await user.coach.readConversationPage(cursor)), cursor }));
});

/** Loads the latest messages, and on each further call the ones before them. */
export const loadMessagePage = defineUserThunk(
  async ({ dispatch, getState, user }, conversationId) => {
    const { isLoaded, nextCursor: cursor } = selectThread(getState(), conversationId);
    if (isLoaded && cursor === null) return;
    const page = await user.coach.readMessagePage(conversationId, cursor);
    dispatch(messagePageLoaded({ ...page, conversationId, cursor }));
  },
);

/** Loads pages until every pending message has its whole context in the thread. */
export const loadContext = defineUserThunk(async ({ dispatch, getState }, conversationId) => {
  function isPageNeeded() {
    const { isLoaded, nextCursor, messages } = selectThread(getState(), conversationId);
    const settledCount = messages.filter(({ isPending }) => !isPending).length;
    return !isLoaded || (nextCursor !== null && settledCount < MESSAGE_PAGE_SIZE);
  }
  while (isPageNeeded()) await dispatch(loadMessagePage(conversationId));
});

function prepareRecords({ getState, services, user }, id, messages) {
  return buildRecords({
    conversation: selectConversation(getState(), id) ?? { id, userId: user.userId },
    messages,
    now: services.device.clock.getNow(),
  });
}

/** Saves `messages`, then shows them. */
export const storeMessages = defineUserThunk(async (context, conversationId, messages) => {
  const records = prepareRecords(context, conversationId, messages);
  await context.user.coach.saveMessages(records.conversation, records.messages);
  // A deletion during the write has unloaded the thread.
  const { isLoaded } = selectThread(context.getState(), conversationId);
  if (isLoaded) context.dispatch(messagesChanged(records));
});

/**
 * Flags all of `pendingMessages`, because any of them may be part of the disclosure, and answers
 * the last with `reply`. It shows them before it saves, so that a full disk never withholds help.
 */
export const storeSafetyReply = defineUserThunk(
  async (context, conversationId, { pendingMessages, reply }) => {
    const records = prepareRecords(context, conversationId, [
      ...pendingMessages.map((message) => settleMessage(message, { flagged: true })),
      buildReply(pendingMessages.at(-1), { ...reply, flagged: true }),
    ]);
    context.dispatch(messagesChanged(records));
    await context.user.coach.saveFlaggedMessages(records.conversation, records.messages);
  },
);

/** The state changes first, so that a reply which arrives during the deletion is dropped. */
export const deleteConversation = defineUserThunk(async ({ dispatch, user }, conversationId) => {
  dispatch(conversationRemoved(conversationId));
  try {
    await user.coach.deleteConversation(conversationId);
  } catch (error) {
    // The list loads again, and so shows what is still stored.
    dispatch(conversationsCleared());
    throw error;
  }
});

export const deleteAllConversations = defineUserThunk(async ({ dispatch, user }) => {
  const deletion = user.coach.deleteAllConversations();
  dispatch(conversationsCleared());
  await deletion;
});
