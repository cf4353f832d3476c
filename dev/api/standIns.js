import { z } from 'zod';

const receiptSchema = z.object({
  plan: z.enum(['none', 'monthly', 'annual']),
  periodEndsAt: z.iso.datetime().nullable(),
  willRenew: z.boolean(),
  introUsed: z.boolean(),
});

/** A clock that runs `offsetMs` ahead of the system clock. */
export function createOffsetClock() {
  const clock = { offsetMs: 0, getNow: () => new Date(Date.now() + clock.offsetMs) };
  return clock;
}

export function createRecordingMailer() {
  const messages = [];
  return { messages, sendMail: async (message) => messages.push(message) };
}

/** Runs each task at once, with no retry. As in production, a failed job fails no request. */
export function createImmediateJobQueue(tasks) {
  return {
    async addJob(taskName, payload) {
      try {
        await tasks[taskName](payload);
      } catch (error) {
        console.error(`Job ${taskName} failed: ${error.message}`);
      }
    },
  };
}

export const cannedCoach = {
  createReply: () => ({
    text: 'Thanks for telling me. What feels like the biggest part of it right now?',
    dialogueActId: 'canned_reply',
  }),
};

/** A development receipt is the JSON text of the subscription that it proves. */
export async function verifyDevReceipt(receipt) {
  try {
    return receiptSchema.parse(JSON.parse(receipt));
  } catch {
    return null;
  }
}
