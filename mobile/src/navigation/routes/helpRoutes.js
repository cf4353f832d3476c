import HelpResourcesScreen from '../../screens/help/HelpResourcesScreen.js';
import BreathingScreen from '../../screens/quickHelp/BreathingScreen.js';
import GroundingScreen from '../../screens/quickHelp/GroundingScreen.js';
import QuickHelpScreen from '../../screens/quickHelp/QuickHelpScreen.js';
import TipScreen from '../../screens/quickHelp/TipScreen.js';

// These exist in every stage, so they must not read the user's records or need an account.
export const helpRoutes = [
  { name: 'HelpResources', component: HelpResourcesScreen, isPractice: true },
  { name: 'QuickHelp', component: QuickHelpScreen },
  { name: 'Tip', component: TipScreen },
  { name: 'Breathing', component: BreathingScreen, isPractice: true },
  { name: 'Grounding', component: GroundingScreen, isPractice: true },
];
