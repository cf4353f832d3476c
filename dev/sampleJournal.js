import { journalPrompts } from '@stillspark/content/builtIn';
import { getPromptsForDate, getSparkSource } from '@stillspark/core';

const SAMPLE_DAYS = [
  {
    mood: 4,
    tags: ['school'],
    freeText: 'The presentation was fine once I got past the first slide.',
  },
  {
    mood: 2,
    tags: ['friends'],
    freeText: "Kept rereading the group chat to check I hadn't been weird.",
  },
  { mood: 3, tags: ['school'], freeText: 'Ordinary day. Maths dragged, lunch was good.' },
  { mood: 5, tags: ['friends'], freeText: 'We walked the long way home and sorted it all out.' },
  { mood: 4, tags: ['family'], freeText: 'Made dinner for everyone and nobody complained.' },
  {
    mood: 2,
    tags: ['sleep', 'school'],
    freeText: 'Up too late revising, so everything felt harder.',
  },
  { mood: 3, tags: [], freeText: 'Rain all day. Tidied one shelf and called it done.' },
  { mood: 4, tags: ['friends'], freeText: 'Training was hard in a good way.' },
  { mood: 1, tags: ['sleep'], freeText: 'Barely slept and snapped at everyone.' },
];

/** Writes an entry for each journal event of the account, unless the phone already has entries. */
export async function seedSampleJournal(user, createId) {
  const { journalEntries } = user.records.collections;
  if ((await journalEntries.countRecords({ limit: 1 })) > 0) return;

  const { events } = await user.client.sendRequest('GET', '/spark-events');
  const journalEvents = events.filter((event) => getSparkSource(event.dedupeKey) === 'journal');
  for (const [index, { localDate }] of journalEvents.entries()) {
    const timestamp = `${localDate}T20:00:00.000Z`;
    await journalEntries.saveRecord({
      ...SAMPLE_DAYS[index % SAMPLE_DAYS.length],
      id: createId(),
      userId: user.userId,
      date: localDate,
      prompts: getPromptsForDate(journalPrompts, localDate).map(({ text }) => ({ q: text, a: '' })),
      stickerId: null,
      createdAt: timestamp,
      updatedAt: timestamp,
    });
  }
}
