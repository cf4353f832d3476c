import { ROUTINE_ACTIVITIES } from '@stillspark/core';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Grid from '../../../components/Grid.js';
import Stack from '../../../components/Stack.js';
import Tile from '../../../components/Tile.js';
import { ACTIVITY_STYLES } from './activityStyles.js';

const ActivityPicker = ({ activity, onChange }) => {
  const { t } = useTranslation();

  return (
    <Stack role="radiogroup" aria-label={t('routines.editor.activity')} gap="small">
      <AppText variant="bodyStrong">{t('routines.editor.activity')}</AppText>
      <Grid>
        {ROUTINE_ACTIVITIES.map((option) => (
          <Tile
            key={option}
            role="radio"
            aria-checked={option === activity}
            title={t(`routines.activities.${option}.title`)}
            subtitle={t(`routines.activities.${option}.subtitle`)}
            isHighlighted={option === activity}
            onPress={() => onChange(option)}
            {...ACTIVITY_STYLES[option]}
          />
        ))}
      </Grid>
    </Stack>
  );
};

export default ActivityPicker;
