import Check from 'lucide-react-native/icons/check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText.js';
import SparkScene from '../../components/artwork/SparkScene.js';
import Button from '../../components/Button.js';
import Header from '../../components/Header.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import Stack from '../../components/Stack.js';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout.js';
import { selectIsVerificationPending } from '../../store/session/linkThunks.js';
import {
  selectExpiredUsers,
  selectIsDeletionPending,
  selectWasDeletionRequested,
} from '../../store/session/sessionSlice.js';
import { createTheme } from '../../theme/theme.js';
import { ThemeContext } from '../../theme/useTheme.js';

// The artwork is a night scene, so its controls need the dark colours in either appearance.
const NIGHT_THEME = createTheme('dark', null);

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const isDeletionPending = useSelector(selectIsDeletionPending);
  const wasDeletionRequested = useSelector(selectWasDeletionRequested);
  const hasExpiredUser = useSelector(selectExpiredUsers).length > 0;
  const isVerificationPending = useSelector(selectIsVerificationPending);
  const shouldOpenSignIn = isVerificationPending || (hasExpiredUser && !wasDeletionRequested);

  useEffect(() => {
    if (shouldOpenSignIn) navigation.navigate('SignIn');
  }, [navigation, shouldOpenSignIn]);

  const actions = (
    <Stack gap="small">
      <Button label={t('auth.welcome.start')} onPress={() => navigation.navigate('AgeGate')} />
      <Button
        label={t('auth.signIn.title')}
        variant="onGradient"
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button
        label={t('auth.welcome.help')}
        variant="onGradientText"
        icon={LifeBuoy}
        onPress={() => navigation.navigate('HelpResources')}
      />
    </Stack>
  );

  return (
    <ThemeContext value={NIGHT_THEME}>
      <Screen
        gradient="breathingGradient"
        isCentered
        header={<Header title={t('common.appName')} variant="onDark" leading="none" />}
        footer={!isCompact && actions}
      >
        {isDeletionPending && <Notice text={t('auth.welcome.deletionPending')} isAnnounced />}
        {wasDeletionRequested && !isDeletionPending && (
          <Notice text={t('auth.welcome.deleted')} icon={Check} isAnnounced />
        )}
        <SparkScene />
        <Stack>
          <AppText role="heading" variant="display" color="onGradient" isCentered>
            {t('auth.welcome.promise')}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('auth.welcome.description')}
          </AppText>
        </Stack>
        {isCompact && actions}
      </Screen>
    </ThemeContext>
  );
};

export default WelcomeScreen;
