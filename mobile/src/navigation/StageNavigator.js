import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';

import { useIsHiddenByLock } from '../hooks/useIsHiddenByLock.js';
import { routeRequested, selectRequestedRoute } from '../store/session/sessionSlice.js';
import { useTheme } from '../theme/useTheme.js';
import { getStageRoutes, INITIAL_ROUTE_NAMES } from './routes/index.js';

const NativeStack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back, which would take over a slider's drag or skip the pages.
const canSwipeBack = ({ isPractice, hasPages }) => !isPractice && !hasPages;

/** Opens the screen that a link or a reminder asked for, once a stage has that screen. */
function useRequestedRoute({ navigationRef, stage, isReady }) {
  const dispatch = useDispatch();
  const requestedRoute = useSelector(selectRequestedRoute);

  useEffect(() => {
    if (!isReady || !getStageRoutes(stage).some(({ name }) => name === requestedRoute?.name))
      return;
    navigationRef.navigate(requestedRoute.name, requestedRoute.params, { pop: true });
    dispatch(routeRequested(null));
  }, [dispatch, isReady, navigationRef, requestedRoute, stage]);
}

/** The stack of screens that exist in `stage`, a key of INITIAL_ROUTE_NAMES. */
const StageNavigator = ({ stage }) => {
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const isHidden = useIsHiddenByLock();
  useRequestedRoute({ navigationRef, stage, isReady: isReady && !isHidden });

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  function getAnimation({ isPractice }) {
    if (isMotionReduced) return 'fade';
    return isPractice ? 'slide_from_bottom' : 'slide_from_right';
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <NativeStack.Navigator
        initialRouteName={INITIAL_ROUTE_NAMES[stage]}
        screenOptions={{ headerShown: false }}
      >
        {getStageRoutes(stage).map((route) => (
          <NativeStack.Screen
            key={route.name}
            name={route.name}
            component={route.component}
            options={{ animation: getAnimation(route), gestureEnabled: canSwipeBack(route) }}
          />
        ))}
      </NativeStack.Navigator>
    </NavigationContainer>
  );
};

export default StageNavigator;
