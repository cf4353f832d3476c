import { BREATHING_CYCLE_COUNT } from '@stillspark/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import BreathingCircle from './BreathingCircle.js';
import BreathingCues from './BreathingCues.js';

const formatCountdown = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** The exercise under way. `timer` comes from useBreathingTimer. */
const BreathingGuide = ({ timer }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { cycleIndex, isPaused, phase } = timer;

  return (
    <Stack gap="tiny" align="center" style={styles.container}>
      {timer.isRunning && <BreathingCues phase={phase} />}
      <BreathingCircle expansion={timer.expansion}>
        <AppText variant="title" color="onGradient" maxFontSizeMultiplier={1}>
          {t(`help.breathing.${isPaused ? 'paused' : phase}`)}
        </AppText>
      </BreathingCircle>
      <Stack gap="tiny" align="center">
        <AppText role="timer" variant="numeral" color="onGradient" maxFontSizeMultiplier={1}>
          {formatCountdown(timer.remainingSeconds)}
        </AppText>
        <Row
          accessible
          role="img"
          aria-label={t('help.breathing.progress', {
            number: cycleIndex + 1,
            total: BREATHING_CYCLE_COUNT,
          })}
        >
          {Array.from({ length: BREATHING_CYCLE_COUNT }, (_, index) => (
            <View key={index} style={[styles.dot, index > cycleIndex && styles.upcomingDot]} />
          ))}
        </Row>
      </Stack>
      <IconButton
        label={t(isPaused ? 'help.breathing.resume' : 'help.breathing.pause')}
        icon={isPaused ? Play : Pause}
        color="onGradient"
        style={styles.pauseButton}
        onPress={timer.togglePause}
      />
    </Stack>
  );
};

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'space-evenly' },
    dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.decorativeAccent },
    upcomingDot: { opacity: 0.35, backgroundColor: colors.onGradient },
    pauseButton: {
      width: 64,
      height: 64,
      marginTop: spacing.medium,
      borderWidth: 1.5,
      borderColor: colors.onGradient,
      borderRadius: 32,
    },
  });

export default BreathingGuide;
