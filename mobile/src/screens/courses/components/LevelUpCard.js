import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import RewardArtwork from '../../../components/RewardArtwork.js';
import Row from '../../../components/Row.js';
import SectionHeading from '../../../components/SectionHeading.js';
import Stack from '../../../components/Stack.js';
import { selectRewards } from '../../../store/content/contentSlice.js';

/** A newly reached `level`, with the rewards that it unlocks. Some levels have none. */
const LevelUpCard = ({ level }) => {
  const { t } = useTranslation();
  const rewards = useSelector(selectRewards).filter((reward) => reward.levelRequired === level);

  return (
    <Card>
      <SectionHeading title={t('courses.complete.levelUp', { level })} />
      {rewards.map((reward) => (
        <Row key={reward.id}>
          <RewardArtwork rewardId={reward.id} size={56} />
          <Stack gap="none" isFlexible>
            <AppText variant="bodyStrong">
              {t(`courses.complete.rewards.${reward.kind}.title`, { title: reward.title })}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {t(`courses.complete.rewards.${reward.kind}.hint`)}
            </AppText>
          </Stack>
        </Row>
      ))}
    </Card>
  );
};

export default LevelUpCard;
