import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import LevelBar from '../../../components/LevelBar.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';
import SparkIcon from '../../../components/SparkIcon.js';
import Stack from '../../../components/Stack.js';
import { selectProgress } from '../../../store/sparks/sparksSlice.js';

const ProgressSummary = () => {
  const { t } = useTranslation();
  const { sparkCount, streakDays } = useSelector(selectProgress);

  return (
    <Stack>
      <Row gap="small" isWrapping>
        <Pill
          text={t('common.sparkCount', { count: sparkCount })}
          tone="onGradient"
          icon={SparkIcon}
          iconColor="spark"
        />
        <Pill text={t('home.streak', { count: streakDays })} tone="onGradient" icon={Flame} />
      </Row>
      <LevelBar isOnGradient />
    </Stack>
  );
};

export default ProgressSummary;
