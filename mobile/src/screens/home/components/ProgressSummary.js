import { useNavigation } from '@react-navigation/native';
import { countSparksToLevel } from '@stillspark/core';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import LevelBar from '../../../components/LevelBar.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';
import SparkIcon from '../../../components/SparkIcon.js';
import Stack from '../../../components/Stack.js';
import Touchable from '../../../components/Touchable.js';
import { selectProgress } from '../../../store/sparks/sparksSlice.js';

const ProgressSummary = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { level, sparkCount, streakDays } = useSelector(selectProgress);
  const remainingSparks = countSparksToLevel(sparkCount, level + 1);
  const sparkText = t('common.sparkCount', { count: sparkCount });
  const streakText = t('home.streak', { count: streakDays });

  return (
    <Touchable
      label={[
        sparkText,
        streakText,
        t('common.level', { level }),
        t('common.sparksToLevel', { remainingSparks, level: level + 1 }),
      ]}
      onPress={() => navigation.navigate('Progress')}
    >
      <Stack>
        <Row gap="small" isWrapping>
          <Pill text={sparkText} tone="onGradient" icon={SparkIcon} iconColor="spark" />
          <Pill text={streakText} tone="onGradient" icon={Flame} />
        </Row>
        <LevelBar isOnGradient />
      </Stack>
    </Touchable>
  );
};

export default ProgressSummary;
