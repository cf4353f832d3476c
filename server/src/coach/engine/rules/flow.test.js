import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { runConversation } from '../../../../evaluation/conversation.js';
import { createCoach } from '../index.js';

const coach = createCoach();
const getLastReply = (...turns) => runConversation(coach, turns).at(-1);

const UNTIL_PATH = ['my best friend left me on read', 'a meme', 'worried'];
const VENT_PATH = [
  ...UNTIL_PATH,
  'Just vent',
  'the waiting',
  'that it hurts',
  'my sister',
  'a shower',
];
const shareEntry = (sharedEntry) => ({
  text: "I'd like to talk about this journal entry.",
  sharedEntry,
});

describe('topics', () => {
  for (const [text, topic] of [
    ['School', 'school'],
    ['Friends', 'friends'],
    ['Family', 'family'],
    ['My mood', 'low_mood'],
    ['Overthinking', 'overthinking'],
    ['Some good news', 'positive'],
    ['I had a good day', 'positive'],
    ['I had a bad day', 'low_mood'],
  ]) {
    test(`starts ${topic} for the quick reply "${text}"`, () => {
      assert.equal(getLastReply('hi', text).topic, topic);
    });
  }

  test('offers topics for an unrecognized opener', () => {
    assert.equal(getLastReply('the purple one again').quickReplies.at(-1), 'Something else');
  });

  test('does not congratulate a result that was only expected', () => {
    assert.equal(getLastReply('got a 52 on the quiz i thought i aced').topic, 'school');
  });

  test('switches on request', () => {
    assert.equal(getLastReply(...UNTIL_PATH, 'can we talk about school instead').topic, 'school');
  });

  test('stays when a related topic is part of the story', () => {
    assert.equal(getLastReply('I failed my test', 'my mum shouted at me').topic, 'school');
  });

  test('asks before switching to an unrelated topic', () => {
    const reply = getLastReply('I failed my test', 'my girlfriend dumped me');

    assert.deepEqual(reply.quickReplies, ['Switch to that', 'Stay with this']);
  });

  test('leaves a reframing path for bullying', () => {
    const reply = getLastReply(...UNTIL_PATH, 'Think it through', 'they keep calling me names');

    assert.equal(reply.topic, 'bullying');
  });
});

describe('stages', () => {
  test('skips the feeling question when the user has named one', () => {
    const reply = getLastReply("I'm so stressed about my exam tomorrow", 'chemistry');

    assert.deepEqual(reply.quickReplies, ['Just vent', 'Think it through', 'Find a next step']);
  });

  test('acknowledges an unrecognized answer in terms of its question', () => {
    const reply = getLastReply('we are moving house', 'the oak tree');

    assert.match(reply.text, /^That's a real thing to lose/);
  });

  test('remembers the person from the opener', () => {
    assert.match(getLastReply(...UNTIL_PATH, 'Just vent', 'the waiting').text, /your best friend/);
  });

  test('sums up the situation with the stated feeling', () => {
    assert.match(getLastReply(...VENT_PATH).text, /waiting for a reply.*worried/);
  });

  test('suggests content once for a topic', () => {
    const replies = runConversation(coach, [...VENT_PATH, 'Yes', "That's enough for now", 'bye']);

    assert.deepEqual(
      replies.flatMap(({ suggestion }) => suggestion ?? []),
      [{ type: 'tip', id: 'left-on-read' }],
    );
  });

  test('listens to grief without offering paths', () => {
    assert.equal(getLastReply('my grandad died', 'he was funny', 'sad').quickReplies, undefined);
  });

  test('never repeats self-criticism', () => {
    const reply = getLastReply(...UNTIL_PATH, 'Think it through', "I'm such a loser");

    assert.doesNotMatch(reply.text, /loser/);
  });
});

describe('repairs', () => {
  test('simplifies the question after a non-answer', () => {
    assert.equal(
      getLastReply(...UNTIL_PATH, 'Think it through', 'idk').quickReplies[0],
      "It's my fault",
    );
  });

  test('offers ways out after two non-answers', () => {
    assert.deepEqual(getLastReply('I failed my test', 'idk', 'sdfghjk').quickReplies, [
      'Skip this question',
      'Talk about something else',
      'Stop for now',
    ]);
  });

  test('replaces a corrected feeling', () => {
    assert.match(getLastReply(...UNTIL_PATH, "no I'm not worried I'm angry").text, /angry\./);
  });

  test('offers actions when asked what to do', () => {
    assert.equal(
      getLastReply(...UNTIL_PATH, 'just tell me what to do').quickReplies[0],
      'Give it a day or two',
    );
  });

  test('asks for the story when the opener only asks what to do', () => {
    assert.match(getLastReply('tell me what to do about my girlfriend').text, /your girlfriend\?$/);
  });

  test('takes "night" as an answer, not a goodbye', () => {
    assert.match(
      getLastReply(...UNTIL_PATH, 'Just vent', 'night').text,
      /^Things often get louder/,
    );
  });

  test('says that it only understands English', () => {
    assert.match(getLastReply('ich bin sehr traurig').text, /English/);
  });

  test('invites an addition after a goodbye', () => {
    assert.match(getLastReply(...UNTIL_PATH, 'bye', 'one more thing').text, /^Sure, go ahead/);
  });

  test('lets the user leave without answering', () => {
    assert.equal(getLastReply(...UNTIL_PATH, 'gtg').quickReplies, undefined);
  });
});

describe('shared entry', () => {
  const entry = shareEntry('What is on your mind?\nDad shouted at me again. I felt so angry.');

  test('names the situation with the feeling', () => {
    assert.match(
      getLastReply(entry).text,
      /You wrote about arguing at home, and about feeling angry\./,
    );
  });

  test('keeps the topic on later requests', () => {
    assert.equal(getLastReply(entry, 'not great', 'idk').topic, 'family');
  });

  test('takes in a short everyday entry', () => {
    const reply = getLastReply(shareEntry('We walked the long way home and sorted it all out.'));

    assert.match(reply.text, /a good moment with someone/);
  });

  test('does not treat an uneventful entry as a problem', () => {
    assert.equal(
      getLastReply(shareEntry('Did homework, watched a film with Dad.')).topic,
      undefined,
    );
  });

  test('ignores the words of a prompt', () => {
    assert.equal(
      getLastReply(shareEntry('What might help you sleep?\nThe blue one')).topic,
      undefined,
    );
  });
});
