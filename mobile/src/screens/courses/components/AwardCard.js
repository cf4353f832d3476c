import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import LevelBar from '../../../components/LevelBar.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';
import SparkIcon from '../../../components/SparkIcon.js';
import Stack from '../../../components/Stack.js';
import { selectProgress } from '../../../store/sparks/sparksSlice.js';

const Statistic = ({ value, label, color }) => (
  <Stack accessible gap="none" isFlexible>
    <AppText variant="display" color={color} isCentered>
      {value}
    </AppText>
    <AppText variant="detail" color="textSecondary" isCentered>
      {label}
    </AppText>
  </Stack>
);

/** `awardedSparks` is 0 when another phone completed the step first. */
const AwardCard = ({ award: { awardedSparks, bonusSparks } }) => {
  const { t } = useTranslation();
  const { streakDays } = useSelector(selectProgress);

  return (
    <Card>
      <Row align="flex-start">
        {awardedSparks > 0 && (
          <Statistic
            value={`+${awardedSparks}`}
            label={t('courses.complete.sparks')}
            color="sparkText"
          />
        )}
        <Statistic
          value={streakDays}
          label={t('courses.complete.streak', { count: streakDays })}
          color="primary"
        />
      </Row>
      {bonusSparks > 0 && (
        <Pill text={t('courses.complete.bonus', { bonusSparks })} tone="spark" icon={SparkIcon} />
      )}
      <LevelBar />
    </Card>
  );
};

export default AwardCard;
