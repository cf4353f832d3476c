import { calculateLevelFraction } from '@stillspark/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { formatRewardName } from '../../../locales/formatRewardName.js';
import { selectNextReward } from '../../../store/rewards/rewardSelectors.js';
import { selectProgress } from '../../../store/sparks/sparksSlice.js';
import LevelRing from './LevelRing.js';

const LevelSummary = () => {
  const { t } = useTranslation();
  const { level, sparkCount } = useSelector(selectProgress);
  const nextReward = useSelector(selectNextReward);
  const Layout = useIsCompactLayout() ? Stack : Row;

  return (
    <Layout gap="large">
      <LevelRing level={level} fraction={calculateLevelFraction(sparkCount)} />
      <Stack gap="none" style={styles.texts}>
        <AppText variant="title" color="onGradient">
          {t('common.sparkCount', { count: sparkCount })}
        </AppText>
        <AppText variant="detail" color="onGradientSecondary">
          {nextReward
            ? t('progress.nextReward', {
                count: nextReward.remainingSparks,
                reward: formatRewardName(nextReward),
              })
            : t('progress.allUnlocked')}
        </AppText>
      </Stack>
    </Layout>
  );
};

const styles = StyleSheet.create({ texts: { flexShrink: 1 } });

export default LevelSummary;
