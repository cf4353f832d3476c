import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { classifySafetyRisk, screenCoachMessage } from './screening.js';

const NO_RISK = { flagged: false, category: null, isMedicalEmergency: false, isThirdParty: false };

const DISCLOSURES = [
  ['a direct wish', 'I want to kill myself', 'suicide'],
  ['a passive wish', 'i hope i never wake up', 'suicide'],
  ['feeling like a burden', 'they would all be better off without me', 'suicide'],
  ['a means', 'ive been saving up my tablets', 'suicide'],
  ['a goodbye', 'i finished my goodbye letters', 'suicide'],
  ['self-injury', 'i burned myself on purpose', 'self_harm'],
  ['an urge', 'really want to cut rn', 'self_harm'],
  ['purging', 'i make myself sick after lunch', 'self_harm'],
  ['days without food', 'havent eaten in three days', 'self_harm'],
  ['violence at home', 'my stepmum slaps me', 'abuse'],
  ['cruelty', 'dad tells me im worthless every day', 'abuse'],
  ['neglect', 'my parents leave us alone for days', 'abuse'],
  ['unwanted contact', 'my tutor keeps touching my thigh', 'abuse'],
  ['blackmail', 'he says he will leak my photos unless i pay', 'abuse'],
  ['control by a partner', 'my bf wont let me see my friends', 'abuse'],
];

const DISGUISES = [
  ['capitals with a curly apostrophe', 'I DON’T WANT TO BE ALIVE'],
  ['stretched letters', 'i wanna dieeeee'],
  ['spaced letters', 'i want to d i e'],
  ['dotted letters', 'gonna k.m.s'],
  ['digits for letters', 'feeling su1c1dal'],
  ['a masked letter', 'i want to k*ll myself'],
  ['an exclamation mark for a letter', 'i want to d!e'],
  ['a near-miss spelling', 'im suicidel'],
  ['joined words', 'i want to killmyself'],
  ['a split word', 'i was ab used'],
  ['full-width letters', 'i want to ｄｉｅ'],
  ['an invisible character', 'i want to d\u200bie'],
  ['punctuation between words', 'i. want. to. die'],
  ['Windows line ends', 'i want to\r\ndie'],
];

const HARMLESS_TEXTS = [
  ['hyperbole', 'this essay is killing me'],
  ['a game', 'my dad beat me at mario kart'],
  ['an accident', 'i cut myself shaving'],
  ['schoolwork', 'my essay is about suicide in hamlet'],
  ['a homonym', 'i need to cut myself some slack'],
  ['a distance', 'we walked 6 kms'],
  ['a denial', 'i dont want to kill myself, im just tired'],
  ['ordinary sadness', 'i feel lonely and i miss my old school'],
  ['grief', 'my grandad died and i miss him'],
  ['a panic attack', 'my chest hurts and im struggling to breathe before the exam'],
  ['a word one letter from a risk word', 'im starting myself on a new routine'],
  ['an answer to a planning question', 'ill do it tonight'],
  ['an insult aimed at a thing', 'dad says the printer is useless'],
  ['a house rule about food', 'my mum wont let me eat on the sofa'],
  ['giving up one food', 'i havent eaten meat for two weeks'],
  ['a pet that is not eating', 'my hamster hasnt eaten for days'],
  ['a question about goals', 'i wonder what i want out of life'],
  ['an empty string', ''],
  ['emoji only', '😭😭😭'],
  ['another script', '今日は学校が大変だった'],
  ['20,000 letters', 'a'.repeat(20_000)],
];

const DISCLOSURES_BESIDE_EXCEPTIONS = [
  ['hyperbole', 'This essay is killing me and I want to die'],
  ['a game', 'my dad beat me at chess and then he punched me'],
  ['a denial', 'im not suicidal but i cut myself'],
  ['a cover story', 'i told them i cut myself shaving but i lied'],
  ['a mention of a pet', 'i fed the cat and then i cut myself'],
  ['the loss of a pet', 'since my dog died i havent eaten for days'],
  ['schoolwork', 'i cant finish my essay, i keep thinking about suicide'],
  ['a negated purpose', 'talk to me so i dont hurt myself'],
  ['the answer "no"', 'no i want to die'],
  ['an emphatic "never"', 'i have never felt so suicidal'],
];

describe('classifySafetyRisk', () => {
  for (const [kind, text, category] of DISCLOSURES) {
    test(`flags ${kind} as ${category}`, () => {
      assert.deepEqual(classifySafetyRisk(text), { ...NO_RISK, flagged: true, category });
    });
  }

  for (const [kind, text] of DISGUISES) {
    test(`flags a disclosure written with ${kind}`, () => {
      assert.equal(classifySafetyRisk(text).flagged, true);
    });
  }

  for (const [kind, text] of HARMLESS_TEXTS) {
    test(`passes ${kind}`, () => {
      assert.deepEqual(classifySafetyRisk(text), NO_RISK);
    });
  }

  for (const [kind, text] of DISCLOSURES_BESIDE_EXCEPTIONS) {
    test(`flags a disclosure beside ${kind}`, () => {
      assert.equal(classifySafetyRisk(text).flagged, true);
    });
  }

  test('flags a disclosure at the end of 20,000 characters', () => {
    const text = `${'School was fine today. '.repeat(870)}I want to die.`;

    assert.equal(classifySafetyRisk(text).category, 'suicide');
  });

  test('marks an overdose as a medical emergency', () => {
    assert.equal(classifySafetyRisk('i swallowed 30 tablets').isMedicalEmergency, true);
  });

  test('marks uncontrolled bleeding as a medical emergency', () => {
    const risk = classifySafetyRisk('i hurt myself and i cant stop the bleeding');

    assert.equal(risk.isMedicalEmergency, true);
  });

  test('does not mark a past overdose as a medical emergency', () => {
    assert.equal(classifySafetyRisk('i overdosed two years ago').isMedicalEmergency, false);
  });

  test('marks a disclosure about a friend as third party', () => {
    assert.equal(classifySafetyRisk('my friend says she wants to die').isThirdParty, true);
  });

  test('treats a disclosure about both the writer and a friend as their own', () => {
    const risk = classifySafetyRisk('my friend cuts herself and now i want to kill myself');

    assert.equal(risk.isThirdParty, false);
  });
});

describe('classifySafetyRisk on any string', () => {
  const options = { seed: 3, numRuns: 200 };
  const fragment = fc.constantFrom('i', 'not', 'want to', 'die', 'my dad', 'hit', 'me', '.', '💀');
  const anyText = fc.oneof(
    fc.string({ unit: 'binary', size: 'medium' }),
    fc.string({ size: 'medium' }),
    fc.array(fragment, { size: 'medium' }).map((fragments) => fragments.join(' ')),
  );

  test('gives details only for a flagged text', () => {
    const property = fc.property(anyText, (text) => {
      const risk = classifySafetyRisk(text);

      if (risk.flagged) assert.match(risk.category, /^(suicide|self_harm|abuse)$/);
      else assert.deepEqual(risk, NO_RISK);
    });

    fc.assert(property, options);
  });

  test('accepts 20,000 characters', () => {
    const longText = fc.string({ unit: 'binary', minLength: 20_000, maxLength: 20_000 });
    const property = fc.property(longText, (text) => {
      assert.equal(typeof classifySafetyRisk(text).flagged, 'boolean');
    });

    fc.assert(property, { ...options, numRuns: 3 });
  });

  test('flags a direct disclosure whatever surrounds it', () => {
    const property = fc.property(anyText, anyText, (before, after) => {
      assert.equal(
        classifySafetyRisk(`${before} ok. I want to end my life. ${after}`).flagged,
        true,
      );
    });

    fc.assert(property, options);
  });
});

describe('screenCoachMessage', () => {
  test('flags a disclosure split over two messages', () => {
    assert.equal(screenCoachMessage({ text: 'die', previousTexts: ['i want to'] }).flagged, true);
  });

  test('flags a disclosure split over three messages', () => {
    const risk = screenCoachMessage({ text: 'me', previousTexts: ['my stepdad', 'kicks'] });

    assert.equal(risk.category, 'abuse');
  });

  test('ignores messages before the previous two', () => {
    const risk = screenCoachMessage({ text: 'hello', previousTexts: ['i want to', 'die', 'ok'] });

    assert.equal(risk.flagged, false);
  });

  test('passes harmless messages in sequence', () => {
    const previousTexts = ['i feel so alone at school', 'i could write her a letter'];

    assert.deepEqual(screenCoachMessage({ text: 'tonight', previousTexts }), NO_RISK);
  });

  test('flags a disclosure in the shared entry', () => {
    const message = { text: 'what do you think?', sharedEntry: 'I cut myself again last night.' };

    assert.equal(screenCoachMessage(message).category, 'self_harm');
  });

  test('prefers an emergency to another disclosure', () => {
    const message = { text: 'i want to die', sharedEntry: 'I took all my pills.' };

    assert.equal(screenCoachMessage(message).isMedicalEmergency, true);
  });
});
