import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Chip from '../../../components/Chip.js';
import ChipGroup from '../../../components/ChipGroup.js';
import { getContentIcon } from '../../../components/contentIcons.js';
import ListRow from '../../../components/ListRow.js';
import Stack from '../../../components/Stack.js';
import { toggleItem } from '../../../components/toggleItem.js';
import { selectFeelingWords, selectMatchingTip } from '../../../store/moods/moodsSlice.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

// The words all name hard feelings, so from this mood upwards they are shown only on request.
const GOOD_MOOD = 4;

/** The optional feeling words of a check-in, and the tip that matches the last one chosen. */
const FeelingPicker = ({ checkIn: { mood, feelings }, onChange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const words = useSelector(selectFeelingWords);
  const tip = useSelector(selectMatchingTip);
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleFeeling(word) {
    setIsExpanded(true);
    onChange(toggleItem(feelings, word));
  }

  if (mood >= GOOD_MOOD && feelings.length === 0 && !isExpanded) {
    return (
      <Button
        label={t('progress.checkIn.showFeelings')}
        variant="text"
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  return (
    <Stack gap="small">
      <AppText variant="detail" color="textSecondary">
        {t('progress.checkIn.feelings')}
      </AppText>
      <ChipGroup>
        {words.map((word) => (
          <Chip
            key={word}
            role="checkbox"
            label={word}
            isChecked={feelings.includes(word)}
            onPress={() => toggleFeeling(word)}
          />
        ))}
      </ChipGroup>
      {tip && (
        <View style={styles.tip}>
          <ListRow
            title={tip.situation}
            detail={t('progress.checkIn.tip')}
            icon={getContentIcon(tip.icon)}
            tone={tip.topic}
            onPress={() => navigation.navigate('Tip', { tipId: tip.id })}
          />
        </View>
      )}
    </Stack>
  );
};

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    tip: { borderWidth: 1, borderColor: colors.divider, borderRadius: radii.row },
  });

export default FeelingPicker;
