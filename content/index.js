export { addBodyNodes } from './src/bodyNodes.js';
export { assignCourseVersions } from './src/courseVersions.js';
export { loadLibrary } from './src/library.js';
export { findBreakingChanges, writeManifest } from './src/manifest.js';
export { formatProblem } from './src/problems.js';
export { DEFAULT_CONTENT_DIRECTORY } from './src/sourceFiles.js';
