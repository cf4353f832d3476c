import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { countRemainingMessages, INITIAL_COACH_USAGE, isBreakDue } from '@stillspark/core';

import { selectLocalDate, selectTimestamp } from '../clockSlice.js';
import { recordsLoaded } from '../recordsSlice.js';

const compareIds = (first, second) => (first.id < second.id ? -1 : 1);

const conversationAdapter = createEntityAdapter({
  sortComparer: (first, second) => compareIds(second, first),
});

const INITIAL_PAGING = { isLoaded: false, nextCursor: null, unreadableCount: 0 };

// A thread is the decrypted part of one conversation, oldest message first, with its delivery state.
const EMPTY_THREAD = { ...INITIAL_PAGING, messages: [], isDelivering: false, errorCode: null };

function getOrCreateThread(coach, conversationId) {
  coach.threads[conversationId] ??= { ...EMPTY_THREAD };
  return coach.threads[conversationId];
}

/** Where both lists have a message, the version in `preferredMessages` is kept. */
function mergeMessages(messages, preferredMessages) {
  const entries = [...messages, ...preferredMessages].map((message) => [message.id, message]);
  return [...new Map(entries).values()].sort(compareIds);
}

/** Ignores a page that two callers requested at once and that has already been applied. */
function advancePaging(paging, page) {
  const isNextPage =
    !paging.isLoaded || (page.cursor && page.cursor.name === paging.nextCursor?.name);
  if (!isNextPage) return;
  paging.isLoaded = true;
  paging.nextCursor = page.nextCursor;
  paging.unreadableCount += page.unreadableCount;
}

const resetConversations = ({ usage }) => ({ ...coachSlice.getInitialState(), usage });

export const coachSlice = createSlice({
  name: 'coach',
  initialState: {
    list: conversationAdapter.getInitialState(INITIAL_PAGING),
    threads: {},
    usage: INITIAL_COACH_USAGE,
  },
  reducers: {
    conversationPageLoaded(coach, { payload: page }) {
      conversationAdapter.addMany(coach.list, page.records);
      advancePaging(coach.list, page);
    },
    messagePageLoaded(coach, { payload: page }) {
      const thread = getOrCreateThread(coach, page.conversationId);
      if (page.conversation) conversationAdapter.addOne(coach.list, page.conversation);
      thread.messages = mergeMessages(page.records, thread.messages);
      advancePaging(thread, page);
    },
    messagesChanged(coach, { payload: { conversation, messages } }) {
      const thread = getOrCreateThread(coach, conversation.id);
      conversationAdapter.setOne(coach.list, conversation);
      thread.messages = mergeMessages(thread.messages, messages);
    },
    deliveryChanged(coach, { payload: { conversationId, isDelivering, errorCode = null } }) {
      Object.assign(getOrCreateThread(coach, conversationId), { isDelivering, errorCode });
    },
    conversationRemoved(coach, { payload: conversationId }) {
      conversationAdapter.removeOne(coach.list, conversationId);
      delete coach.threads[conversationId];
    },
    conversationsCleared: resetConversations,
    usageChanged: (coach, action) => ({ ...coach, usage: action.payload }),
  },
  extraReducers: (builder) => builder.addCase(recordsLoaded, resetConversations),
  selectors: {
    selectConversationList: (coach) => coach.list,
    selectThread: (coach, conversationId) => coach.threads[conversationId] ?? EMPTY_THREAD,
  },
});

export const {
  conversationPageLoaded,
  messagePageLoaded,
  messagesChanged,
  deliveryChanged,
  conversationRemoved,
  conversationsCleared,
  usageChanged,
} = coachSlice.actions;

export const { selectConversationList, selectThread } = coachSlice.selectors;

export const { selectAll: selectConversations, selectById: selectConversation } =
  conversationAdapter.getSelectors(selectConversationList);

export const selectPendingMessages = (state, conversationId) =>
  selectThread(state, conversationId).messages.filter(({ isPending }) => isPending);

export const selectRemainingMessageCount = (state) =>
  countRemainingMessages(state.coach.usage, selectLocalDate(state));

export const selectIsBreakDue = (state) => isBreakDue(state.coach.usage, selectTimestamp(state));
