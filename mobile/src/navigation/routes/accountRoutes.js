import AgeGateScreen from '../../screens/auth/AgeGateScreen.js';
import ConsentPendingScreen from '../../screens/auth/ConsentPendingScreen.js';
import ForgotPasswordScreen from '../../screens/auth/ForgotPasswordScreen.js';
import LinkSentScreen from '../../screens/auth/LinkSentScreen.js';
import SignInScreen from '../../screens/auth/SignInScreen.js';
import SignInLinkScreen from '../../screens/auth/SignInLinkScreen.js';
import SignUpScreen from '../../screens/auth/SignUpScreen.js';
import VerifyEmailScreen from '../../screens/auth/VerifyEmailScreen.js';
import WelcomeScreen from '../../screens/auth/WelcomeScreen.js';
import LegalScreen from '../../screens/legal/LegalScreen.js';
import OnboardingScreen from '../../screens/onboarding/OnboardingScreen.js';
import PaywallScreen from '../../screens/paywall/PaywallScreen.js';
import ChangeEmailScreen from '../../screens/settings/ChangeEmailScreen.js';
import ChangePasswordScreen from '../../screens/settings/ChangePasswordScreen.js';
import DeleteAccountScreen from '../../screens/settings/DeleteAccountScreen.js';
import EraseWritingScreen from '../../screens/settings/EraseWritingScreen.js';
import FocusAreasScreen from '../../screens/settings/FocusAreasScreen.js';
import SettingsScreen from '../../screens/settings/SettingsScreen.js';

const SIGNED_IN_STAGES = ['consentPending', 'onboarding', 'active'];

export const accountRoutes = [
  { name: 'Welcome', component: WelcomeScreen, stages: ['signedOut'] },
  { name: 'AgeGate', component: AgeGateScreen, stages: ['signedOut'], hasPages: true },
  { name: 'SignUp', component: SignUpScreen, stages: ['signedOut'] },
  { name: 'SignIn', component: SignInScreen, stages: ['signedOut'] },
  { name: 'ForgotPassword', component: ForgotPasswordScreen, stages: ['signedOut'] },
  { name: 'LinkSent', component: LinkSentScreen, stages: ['signedOut'] },
  { name: 'SignInLink', component: SignInLinkScreen, stages: ['signedOut'] },
  { name: 'ConsentPending', component: ConsentPendingScreen, stages: ['consentPending'] },
  { name: 'Onboarding', component: OnboardingScreen, stages: ['onboarding'] },
  { name: 'VerifyEmail', component: VerifyEmailScreen, stages: SIGNED_IN_STAGES },
  { name: 'ChangePassword', component: ChangePasswordScreen, stages: SIGNED_IN_STAGES },
  { name: 'EraseWriting', component: EraseWritingScreen, stages: SIGNED_IN_STAGES },
  { name: 'DeleteAccount', component: DeleteAccountScreen, stages: SIGNED_IN_STAGES },
  { name: 'Settings', component: SettingsScreen, stages: ['active'] },
  { name: 'ChangeEmail', component: ChangeEmailScreen, stages: ['active'] },
  { name: 'FocusAreas', component: FocusAreasScreen, stages: ['active'] },
  { name: 'Paywall', component: PaywallScreen, stages: ['active'], isPractice: true },
  { name: 'Legal', component: LegalScreen },
];
