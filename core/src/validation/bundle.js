import { FOCUS_AREAS } from '../content.js';
import { FALLBACK_COUNTRY_CODE } from '../countries.js';
import { JOURNAL_PROMPT_KINDS } from '../journalPrompts.js';

const hasTexts = (item, fields) => fields.every((field) => typeof item?.[field] === 'string');
const hasBody = (item) => Array.isArray(item.bodyNodes);
const hasTopic = (item) => FOCUS_AREAS.includes(item.topic);

function isValidInteraction(interaction) {
  if (interaction?.type === 'choice') return Array.isArray(interaction.options);
  return interaction?.type !== 'thought_record' || Array.isArray(interaction.questions);
}

const ITEM_CHECKS = {
  courses: (course) =>
    hasTexts(course, ['id', 'title', 'summary']) &&
    hasTopic(course) &&
    [course.outcomes, course.focusAreas].every(Array.isArray),
  steps: (step) =>
    hasTexts(step, ['id', 'courseId', 'title']) && isValidInteraction(step.interaction),
  tips: (tip) =>
    hasTexts(tip, ['id', 'situation']) &&
    hasTopic(tip) &&
    [tip.steps, tip.feelings].every(Array.isArray),
  articles: (article) =>
    hasTexts(article, ['id', 'title']) && hasBody(article) && hasTopic(article),
  journalPrompts: (prompt) => hasTexts(prompt, ['id', 'kind', 'text']),
  rewards: (reward) => hasTexts(reward, ['id', 'title', 'kind']),
  countries: (country) => hasTexts(country, ['code', 'name']) && Array.isArray(country.helplines),
};

function hasAllSteps(bundle, course) {
  const steps = bundle.steps.filter((step) => step.courseId === course.id);
  const isTextWithheld = course.premium && !bundle.includesPremium;
  return (
    steps.length === course.lengthDays &&
    (isTextWithheld ||
      steps.every(
        (step) => hasBody(step) && hasTexts(step, ['body', 'exercise', 'reflectionPrompt']),
      ))
  );
}

/** Returns true when a downloaded `bundle` is complete enough to replace the cached one. */
export function isValidBundle(bundle) {
  return (
    Number.isInteger(bundle.version) &&
    Object.entries(ITEM_CHECKS).every(
      ([listName, isValidItem]) =>
        Array.isArray(bundle[listName]) && bundle[listName].every(isValidItem),
    ) &&
    bundle.courses.every((course) => hasAllSteps(bundle, course)) &&
    bundle.tips.length > 0 &&
    bundle.countries.some((country) => country.code === FALLBACK_COUNTRY_CODE) &&
    JOURNAL_PROMPT_KINDS.every((kind) =>
      bundle.journalPrompts.some((prompt) => prompt.kind === kind),
    )
  );
}
