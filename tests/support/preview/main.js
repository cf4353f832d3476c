// Builds the preview once for all end-to-end test files, which run in separate processes.
import { buildPreview } from './buildPreview.js';

await buildPreview();
