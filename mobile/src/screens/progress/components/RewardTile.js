import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import RewardArtwork from '../../../components/RewardArtwork.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import Touchable from '../../../components/Touchable.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { selectSettings } from '../../../store/settingsSlice.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

const RewardTile = ({ reward: { id, title, kind, levelRequired, isUnlocked }, onPress }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const isInUse = useSelector(selectSettings).rewardThemeId === id;
  const unlockedCaption = isInUse
    ? t('progress.rewards.inUse')
    : t('progress.rewards.kind', { context: kind });
  const caption = isUnlocked ? unlockedCaption : t('common.level', { level: levelRequired });

  return (
    <Touchable
      label={[
        title,
        caption,
        t(isUnlocked ? 'progress.rewards.unlocked' : 'progress.rewards.locked'),
      ]}
      style={[styles.tile, isUnlocked ? styles.unlocked : styles.locked, isCompact && styles.row]}
      onPress={onPress}
    >
      <View style={!isUnlocked && styles.faded}>
        <RewardArtwork rewardId={id} size={60} />
      </View>
      <Stack gap="none" align={isCompact ? 'flex-start' : 'center'} isFlexible={isCompact}>
        <AppText
          variant="label"
          color={isUnlocked ? 'text' : 'textSecondary'}
          isCentered={!isCompact}
        >
          {title}
        </AppText>
        <Row gap="tiny">
          {!isUnlocked && <Icon icon={Lock} color="textMuted" size={12} />}
          {isInUse && <Icon icon={Check} color="primary" size={14} />}
          <AppText variant="caption" color={isInUse ? 'primary' : 'textMuted'}>
            {caption}
          </AppText>
        </Row>
      </Stack>
    </Touchable>
  );
};

const createStyles = ({ cardEdge, colors, radii, spacing }) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'flex-start',
      gap: spacing.small,
      paddingVertical: spacing.medium,
      paddingHorizontal: spacing.tiny,
      borderRadius: radii.card,
    },
    row: { flexDirection: 'row', gap: spacing.medium, paddingHorizontal: spacing.medium },
    unlocked: { ...cardEdge, backgroundColor: colors.surface },
    locked: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.controlBorder },
    faded: { opacity: 0.4 },
  });

export default RewardTile;
