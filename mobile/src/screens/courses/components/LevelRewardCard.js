import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import RewardArtwork from '../../../components/RewardArtwork.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { formatRewardName } from '../../../locales/formatRewardName.js';
import { selectRewards } from '../../../store/content/contentSlice.js';
import { acknowledgeLevel } from '../../../store/rewards/rewardThunks.js';

/** A newly reached `level`, with its reward where it has one. Home then does not repeat it. */
const LevelRewardCard = ({ level }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isCompact = useIsCompactLayout();
  const Layout = isCompact ? Stack : Row;
  const reward = useSelector(selectRewards).find(({ levelRequired }) => levelRequired === level);

  useEffect(() => {
    dispatch(acknowledgeLevel());
  }, [dispatch]);

  return (
    <Card>
      <Layout gap="large">
        {reward && <RewardArtwork rewardId={reward.id} size={64} />}
        <Stack gap="none" isFlexible={!isCompact}>
          <AppText role="heading" variant="heading">
            {t('progress.levelUp.title', { level })}
          </AppText>
          <AppText color="sparkText">
            {reward
              ? t('progress.levelUp.reward', { reward: formatRewardName(reward) })
              : t('progress.levelUp.noReward')}
          </AppText>
        </Stack>
      </Layout>
    </Card>
  );
};

export default LevelRewardCard;
