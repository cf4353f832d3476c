import { calculateLevelFraction, countSparksToLevel } from '@stillspark/core';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectProgress } from '../store/sparks/sparksSlice.js';
import AppText from './AppText.js';
import ProgressBar from './ProgressBar.js';
import Row from './Row.js';
import Stack from './Stack.js';

const SURFACE_COLORS = { text: 'textSecondary', fill: 'primary', track: 'divider' };
const GRADIENT_COLORS = { text: 'onGradient', fill: 'spark', track: 'gradientPill' };

const LevelBar = ({ isOnGradient = false }) => {
  const { t } = useTranslation();
  const { sparkCount, level } = useSelector(selectProgress);
  const remainingSparks = countSparksToLevel(sparkCount, level + 1);
  const colors = isOnGradient ? GRADIENT_COLORS : SURFACE_COLORS;

  return (
    <Stack gap="small">
      <Row gap="tiny" justify="space-between" isWrapping>
        <AppText variant="label" color={colors.text}>
          {t('common.level', { level })}
        </AppText>
        <AppText variant="detail" color={colors.text}>
          {t('common.sparksToLevel', { remainingSparks, level: level + 1 })}
        </AppText>
      </Row>
      <ProgressBar
        label={t('common.levelProgress', { level: level + 1 })}
        fraction={calculateLevelFraction(sparkCount)}
        color={colors.fill}
        trackColor={colors.track}
      />
    </Stack>
  );
};

export default LevelBar;
