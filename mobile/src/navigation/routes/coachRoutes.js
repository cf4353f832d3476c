import ConversationScreen from '../../screens/coach/ConversationScreen.js';
import ShareEntryScreen from '../../screens/coach/ShareEntryScreen.js';

export const coachRoutes = [
  { name: 'Conversation', component: ConversationScreen, stages: ['active'] },
  { name: 'ShareEntry', component: ShareEntryScreen, stages: ['active'], isPractice: true },
];
