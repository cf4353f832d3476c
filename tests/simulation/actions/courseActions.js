import { selectArticles } from '@stillspark/mobile/src/store/content/contentSlice.js';
import { markArticleRead } from '@stillspark/mobile/src/store/courses/articleThunks.js';
import { selectUserCourses } from '@stillspark/mobile/src/store/courses/courseSelectors.js';
import { activateCourse } from '@stillspark/mobile/src/store/courses/courseThunks.js';
import { createStepDraft } from '@stillspark/mobile/src/store/courses/stepDraft.js';
import { completeStep } from '@stillspark/mobile/src/store/courses/stepThunks.js';

import { trackAwardedWrite } from './tracking.js';

export async function finishStep(context) {
  const { phone, markers, random } = context;
  const availableSteps = selectUserCourses(phone.getState())
    .filter((course) => course.isAccessible && course.nextStep?.status === 'available')
    .map((course) => course.nextStep);
  const step = random.pickItem(availableSteps.filter(({ exercise }) => exercise));
  if (!step) return;

  const { id: stepId, courseId } = step;
  const fields = { text: markers.createMarker() };
  const draft = { ...createStepDraft(step), ...fields };
  const key = { collectionName: 'reflections', id: stepId, enrollmentId: courseId };
  phone.runThunk(activateCourse(courseId));
  await trackAwardedWrite(
    context,
    { change: { key, fields }, dedupeKey: `step:${courseId}:${stepId}` },
    phone.runThunk(completeStep({ courseId, stepId, draft })),
  );
}

export async function readArticle({ phone, random, awardModel }) {
  const article = random.pickItem(selectArticles(phone.getState()));
  if (!article) return;
  const { status } = await phone.runThunk(markArticleRead(article.id));
  if (status === 'failed') return;
  awardModel.trackAward({ dedupeKey: `article:${article.id}`, isRequired: status === 'succeeded' });
}
