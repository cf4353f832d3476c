// Usage: npm run content:check -- [content directory]
import { loadCheckedContent } from './loadCheckedContent.js';

const content = await loadCheckedContent(process.argv[2]);

if (content) {
  const { courses, steps, articles, tips, journalPrompts } = content.library;
  console.log(
    `No problems in ${courses.length} courses, ${steps.length} steps, ${articles.length} articles, ` +
      `${tips.length} tips and ${journalPrompts.length} journal prompts.`,
  );
}
