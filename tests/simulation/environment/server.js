import { createDevApi } from '@stillspark/dev/api/createDevApi.js';
import { createCoach } from '@stillspark/server';

import { runBlockingTask } from './virtualTime.js';

export const API_URL = 'http://api.stillspark.test';

const COURSE_IDS = ['stress', 'sleep'];
const ARTICLE_COUNT = 6;

/** With little content, launches are cheap, courses get finished, and both phones meet the same items. */
async function publishSmallBundle({ contentBundles }) {
  const { library } = await contentBundles.findByVersion(1);
  const courses = library.courses.filter(({ id }) => COURSE_IDS.includes(id));
  const steps = library.steps.filter(({ courseId }) => COURSE_IDS.includes(courseId));
  const articles = library.articles.slice(0, ARTICLE_COUNT);
  await contentBundles.insert({ version: 2, library: { ...library, courses, steps, articles } });
}

/** The real application with the real coach, in this process and without a socket. */
export async function createSimulatedServer() {
  const { app, config, repositories } = await createDevApi({ coach: createCoach() });
  config.publicUrl = API_URL;
  await publishSmallBundle(repositories);
  await app.ready();

  /** Takes the arguments of `fetch`, and resolves to `{ status, text }`. */
  const handleRequest = (url, { method, headers, body }) =>
    runBlockingTask(async () => {
      const response = await app.inject({ url: url.slice(API_URL.length), method, headers, body });
      return { status: response.statusCode, text: response.body };
    });

  return { repositories, handleRequest, stopServer: () => app.close() };
}
