import WelcomeScreen from '../../screens/auth/WelcomeScreen.js';

export const accountRoutes = [{ name: 'Welcome', component: WelcomeScreen, stages: ['signedOut'] }];
