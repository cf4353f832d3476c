import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import RewardArtwork from '../../../components/RewardArtwork.js';
import Row from '../../../components/Row.js';
import Touchable from '../../../components/Touchable.js';
import { selectRewardStates } from '../../../store/rewards/rewardSelectors.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

/** An entry has at most one sticker. A tap on the chosen one removes it. */
const StickerPicker = ({ stickerId, onChange }) => {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const stickers = useSelector(selectRewardStates).filter((reward) => reward.kind === 'sticker');
  // A restored entry can have a sticker that this account has not unlocked.
  const options = stickers.filter((sticker) => sticker.isUnlocked || sticker.id === stickerId);
  const nextSticker = stickers.find((sticker) => !sticker.isUnlocked);

  return (
    <Card>
      <AppText variant="bodyStrong">{t('progress.stickers.title')}</AppText>
      <Row gap="tiny" isWrapping>
        {options.map(({ id, title }) => (
          <Touchable
            key={id}
            role="checkbox"
            label={t('progress.rewards.name_sticker', { title })}
            aria-checked={id === stickerId}
            style={[styles.option, id === stickerId && styles.selectedOption]}
            onPress={() => onChange(id === stickerId ? null : id)}
          >
            <RewardArtwork rewardId={id} size={46} />
          </Touchable>
        ))}
      </Row>
      {nextSticker && (
        <AppText variant="caption" color="textMuted">
          {t('progress.stickers.next', { level: nextSticker.levelRequired })}
        </AppText>
      )}
    </Card>
  );
};

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    option: {
      padding: spacing.tiny,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: radii.row,
    },
    selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  });

export default StickerPicker;
