import LaunchFailedScreen from '../../screens/launch/LaunchFailedScreen.js';
import RenderFailedScreen from '../../screens/launch/RenderFailedScreen.js';
import MainTabs from '../MainTabs.js';
import { accountRoutes } from './accountRoutes.js';
import { coachRoutes } from './coachRoutes.js';
import { courseRoutes } from './courseRoutes.js';
import { dataRoutes } from './dataRoutes.js';
import { helpRoutes } from './helpRoutes.js';
import { journalRoutes } from './journalRoutes.js';
import { routineRoutes } from './routineRoutes.js';

/** The first screen of each stage. */
export const INITIAL_ROUTE_NAMES = {
  launchFailed: 'LaunchFailed',
  renderFailed: 'RenderFailed',
  locked: 'Lock',
  signedOut: 'Welcome',
  consentPending: 'ConsentPending',
  onboarding: 'Onboarding',
  active: 'Tabs',
};

// A route is `{ name, component, stages, isPractice, hasPages }`. Without `stages` it exists in every
// stage. A practice slides in from the bottom. `hasPages` marks a screen whose Back opens its previous page.
const ROUTES = [
  { name: 'LaunchFailed', component: LaunchFailedScreen, stages: ['launchFailed'] },
  { name: 'RenderFailed', component: RenderFailedScreen, stages: ['renderFailed'] },
  { name: 'Tabs', component: MainTabs, stages: ['active'] },
  ...accountRoutes,
  ...coachRoutes,
  ...courseRoutes,
  ...dataRoutes,
  ...helpRoutes,
  ...journalRoutes,
  ...routineRoutes,
];

export function getStageRoutes(stage) {
  return ROUTES.filter(({ stages }) => stages === undefined || stages.includes(stage));
}
