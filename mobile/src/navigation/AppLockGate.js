import { NavigationIndependentTree } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Gradient from '../components/Gradient.js';
import Logo from '../components/Logo.js';
import ToastProvider from '../components/ToastProvider.js';
import { useDevice } from '../hooks/useDevice.js';
import { HiddenByLockContext } from '../hooks/useIsHiddenByLock.js';
import {
  selectHasLock,
  selectIsAppCovered,
  selectIsLocked,
} from '../store/appLock/appLockSlice.js';
import { moveAppToBackground, setIsWindowSecure } from '../store/appLock/appLockThunks.js';
import StageNavigator from './StageNavigator.js';

/**
 * Android calls back-button listeners newest first. Mounted between the two navigators, this one
 * receives the presses that the lock's navigator leaves, before the hidden navigator can.
 */
const BackButtonGuard = () => {
  const dispatch = useDispatch();
  const { subscribeToBackButton } = useDevice();
  useEffect(
    () => subscribeToBackButton(() => dispatch(moveAppToBackground())),
    [dispatch, subscribeToBackButton],
  );
  return null;
};

/** Hides `children` while the app is covered. They stay mounted, so no typed text is lost. */
const AppLockGate = ({ children }) => {
  const dispatch = useDispatch();
  const hasLock = useSelector(selectHasLock);
  const isLocked = useSelector(selectIsLocked);
  const isCovered = useSelector(selectIsAppCovered);

  useEffect(() => {
    dispatch(setIsWindowSecure(hasLock));
  }, [dispatch, hasLock]);

  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.app, isCovered && styles.hidden]}
      >
        <HiddenByLockContext value={isCovered}>{children}</HiddenByLockContext>
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Gradient name="breathingGradient" direction="vertical" />
          <Logo size={120} hasBackground={false} />
        </View>
      )}
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <BackButtonGuard />
          <ToastProvider>
            <NavigationIndependentTree>
              <StageNavigator stage="locked" />
            </NavigationIndependentTree>
          </ToastProvider>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { justifyContent: 'center' },
});

export default AppLockGate;
