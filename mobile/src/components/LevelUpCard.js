import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useDevice } from '../hooks/useDevice.js';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout.js';
import { useIsHiddenByLock } from '../hooks/useIsHiddenByLock.js';
import { formatRewardName } from '../locales/formatRewardName.js';
import { selectLevelUp } from '../store/rewards/rewardSelectors.js';
import { acknowledgeLevel, markLevelCelebrated } from '../store/rewards/rewardThunks.js';
import { useThemedStyles } from '../theme/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import RewardArtwork from './RewardArtwork.js';
import RewardSheet from './RewardSheet.js';
import Row from './Row.js';
import SparkIcon from './SparkIcon.js';
import Stack from './Stack.js';
import Touchable from './Touchable.js';

const SHRINK = { duration: 150 };
const SPRING = { duration: 700, dampingRatio: 0.4 };

/** Announces a new level until it is dismissed. It plays one spring and one haptic when first seen. */
const LevelUpCard = () => {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const dispatch = useDispatch();
  const styles = useThemedStyles(createStyles);
  const levelUp = useSelector(selectLevelUp);
  const isCompact = useIsCompactLayout();
  const isFocused = useIsFocused();
  const isHiddenByLock = useIsHiddenByLock();
  const [isRewardOpen, setIsRewardOpen] = useState(false);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const shouldCelebrate = levelUp?.isCelebrated === false && isFocused && !isHiddenByLock;
  const title = levelUp && t('progress.levelUp.title', { level: levelUp.level });
  useAnnouncement(shouldCelebrate && title);

  useEffect(() => {
    if (!shouldCelebrate) return;
    scale.set(withSequence(withTiming(0.5, SHRINK), withSpring(1, SPRING)));
    haptics.playSuccess();
    dispatch(markLevelCelebrated());
  }, [dispatch, haptics, scale, shouldCelebrate]);

  if (levelUp === null) return null;
  const { reward } = levelUp;
  const Layout = isCompact ? Stack : Row;
  const detail = reward
    ? t('progress.levelUp.reward', { reward: formatRewardName(reward) })
    : t('progress.levelUp.noReward');

  const message = (
    <Layout align={isCompact ? 'flex-start' : 'center'}>
      <Animated.View style={scaleStyle}>
        {reward ? (
          <RewardArtwork rewardId={reward.id} size={56} />
        ) : (
          <Icon icon={SparkIcon} color="spark" size={40} />
        )}
      </Animated.View>
      <Stack gap="none" isFlexible={!isCompact}>
        <AppText variant="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText variant="detail" color="sparkText">
          {detail}
        </AppText>
      </Stack>
    </Layout>
  );

  return (
    <Row gap="none" align={isCompact ? 'flex-start' : 'center'} style={styles.card}>
      <Stack isFlexible>
        {reward ? (
          <Touchable label={[title, detail]} onPress={() => setIsRewardOpen(true)}>
            {message}
          </Touchable>
        ) : (
          message
        )}
      </Stack>
      <IconButton
        label={t('progress.levelUp.dismiss')}
        icon={X}
        color="sparkText"
        onPress={() => dispatch(acknowledgeLevel())}
      />
      {isRewardOpen && reward && (
        <RewardSheet reward={reward} onClose={() => setIsRewardOpen(false)} />
      )}
    </Row>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: {
      padding: spacing.large,
      paddingRight: spacing.tiny,
      borderRadius: radii.card,
      backgroundColor: colors.sparkTint,
    },
  });

export default LevelUpCard;
