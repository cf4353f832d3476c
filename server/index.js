// What dev/, the tests and the benchmarks build on. The production entry point is src/main.js.
export { createApp } from './src/app.js';
export { createCoach } from './src/coach/engine/index.js';
export { CONSENT_NOT_NEEDED } from './src/consent/initialConsent.js';
export { publishContent } from './src/content/publishContent.js';
export { createPostgresRepositories } from './src/database/createPostgresRepositories.js';
export { applyMigrations } from './src/database/migrations.js';
export { createPool } from './src/database/pool.js';
export { createTasks } from './src/jobs/tasks.js';
export { createRateLimits } from './src/rateLimits.js';
export { runCommand } from './src/runCommand.js';
export { createServices } from './src/services.js';
