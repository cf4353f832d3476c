// Usage: npm run content:preview -- [content directory]
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { listCoachScriptSections } from '../coach/index.js';
import { renderPreview } from '../src/preview/renderPreview.js';
import { loadCheckedContent } from './loadCheckedContent.js';

const content = await loadCheckedContent(process.argv[2]);

if (content) {
  const outputPath = path.resolve('output', 'content-preview.html');
  const html = renderPreview({ ...content, coachSections: listCoachScriptSections() });
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, html);
  console.log(`Open this file in a browser: ${outputPath}`);
}
