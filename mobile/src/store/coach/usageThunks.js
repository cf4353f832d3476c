import { addReplyToUsage, COACH_DAILY_MESSAGE_LIMIT } from '@stillspark/core';

import { defineUserThunk } from '../defineUserThunk.js';
import { usageChanged } from './coachSlice.js';

export const loadUsage = defineUserThunk(async ({ dispatch, user }) => {
  dispatch(usageChanged(await user.coach.readUsage()));
});

const updateUsage = defineUserThunk(async ({ dispatch, services, user }, getChanges) => {
  const { clock } = services.device;
  const now = { localDate: clock.getLocalDate(), timestamp: clock.getNow().getTime() };
  dispatch(usageChanged(await user.coach.updateUsage((usage) => getChanges(usage, now))));
});

export const countReply = () => updateUsage(addReplyToUsage);

/** Follows a 429: the server also counts the messages from the user's other phones. */
export const exhaustAllowance = () =>
  updateUsage((usage, { localDate }) => ({ localDate, messageCount: COACH_DAILY_MESSAGE_LIMIT }));

export const dismissBreakReminder = () =>
  updateUsage((usage, { timestamp }) => ({ chatStartedAt: timestamp }));
