// What dev/, the tests and the benchmarks build on. The production entry point is src/main.js.
export { createApp } from './src/app.js';
export { CONSENT_NOT_NEEDED } from './src/consent/initialConsent.js';
export { publishContent } from './src/content/publishContent.js';
export { createTasks } from './src/jobs/tasks.js';
export { createRateLimits } from './src/rateLimits.js';
export { createServices } from './src/services.js';
