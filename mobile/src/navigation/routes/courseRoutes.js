import CourseDetailScreen from '../../screens/courses/CourseDetailScreen.js';
import CourseRecapScreen from '../../screens/courses/CourseRecapScreen.js';
import StepCompleteScreen from '../../screens/courses/StepCompleteScreen.js';
import StepReviewScreen from '../../screens/courses/StepReviewScreen.js';
import StepScreen from '../../screens/courses/StepScreen.js';
import ArticleScreen from '../../screens/learn/ArticleScreen.js';

export const courseRoutes = [
  { name: 'CourseDetail', component: CourseDetailScreen, stages: ['active'] },
  { name: 'CourseRecap', component: CourseRecapScreen, stages: ['active'] },
  { name: 'Step', component: StepScreen, stages: ['active'], isPractice: true },
  { name: 'StepComplete', component: StepCompleteScreen, stages: ['active'], isPractice: true },
  { name: 'StepReview', component: StepReviewScreen, stages: ['active'] },
  { name: 'Article', component: ArticleScreen, stages: ['active'] },
];
