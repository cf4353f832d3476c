import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import headingFont from '../../assets/fonts/Manrope-Bold.ttf';
import ErrorBoundary from '../components/ErrorBoundary.js';
import ToastProvider from '../components/ToastProvider.js';
import { selectAccountStage, selectLaunchStatus } from '../store/session/sessionSlice.js';
import { HEADING_FONT_FAMILY } from '../theme/theme.js';
import AppLockGate from './AppLockGate.js';
import StageNavigator from './StageNavigator.js';

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the launch has read the phone's storage. */
const AppNavigation = () => {
  const launchStatus = useSelector(selectLaunchStatus);
  const accountStage = useSelector(selectAccountStage);
  const [isFontLoaded, fontError] = useFonts({ [HEADING_FONT_FAMILY]: headingFont });
  const isReady = launchStatus !== 'launching' && (isFontLoaded || fontError !== null);
  const stage = launchStatus === 'failed' ? 'launchFailed' : accountStage;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppLockGate>
      <ToastProvider>
        <ErrorBoundary key={stage} fallback={<StageNavigator stage="renderFailed" />}>
          <StageNavigator stage={stage} />
        </ErrorBoundary>
      </ToastProvider>
    </AppLockGate>
  );
};

export default AppNavigation;
