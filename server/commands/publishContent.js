// Usage: npm run content:publish [-- <content directory>]
import { formatProblem, writeManifest } from '@stillspark/content';

import { publishContent } from '../src/content/publishContent.js';
import { runCommand } from '../src/runCommand.js';
import { runWithDatabase } from './runWithDatabase.js';

const [contentDirectory] = process.argv.slice(2);

await runCommand(async () => {
  const { status, problems, version, library } = await runWithDatabase(({ repositories }) =>
    publishContent(repositories, contentDirectory),
  );
  if (status === 'refused') {
    throw new Error([...problems.map(formatProblem), 'Nothing was published.'].join('\n'));
  }

  console.log(
    status === 'published'
      ? `Published version ${version}.`
      : `Nothing has changed since version ${version}.`,
  );
  await writeManifest(library, contentDirectory);
});
