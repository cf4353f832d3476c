import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Grid from '../../../components/Grid.js';
import RewardSheet from '../../../components/RewardSheet.js';
import SectionHeading from '../../../components/SectionHeading.js';
import Stack from '../../../components/Stack.js';
import { selectRewardStates } from '../../../store/rewards/rewardSelectors.js';
import RewardTile from './RewardTile.js';

const RewardGallery = () => {
  const { t } = useTranslation();
  const rewards = useSelector(selectRewardStates);
  const [openRewardId, setOpenRewardId] = useState(null);
  const openReward = rewards.find((reward) => reward.id === openRewardId);
  const unlockedCount = rewards.filter((reward) => reward.isUnlocked).length;

  return (
    <Stack>
      <SectionHeading title={t('progress.rewards.title')}>
        <AppText variant="detail" color="textSecondary">
          {t('progress.rewards.unlockedCount', { unlockedCount, rewardCount: rewards.length })}
        </AppText>
      </SectionHeading>
      <Grid columnCount={3}>
        {rewards.map((reward) => (
          <RewardTile key={reward.id} reward={reward} onPress={() => setOpenRewardId(reward.id)} />
        ))}
      </Grid>
      {openReward && <RewardSheet reward={openReward} onClose={() => setOpenRewardId(null)} />}
    </Stack>
  );
};

export default RewardGallery;
