import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import IconBadge from '../../../components/IconBadge.js';
import SwitchIndicator from '../../../components/SwitchIndicator.js';
import Touchable from '../../../components/Touchable.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { updateRoutine } from '../../../store/routines/routineThunks.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import { formatDays } from '../weekDays.js';
import { ACTIVITY_STYLES } from './activityStyles.js';
import DayLetters from './DayLetters.js';
import SplitRow from './SplitRow.js';

const BADGE_SIZE = 40;

/** A routine in the full list. The row opens the editor, and the switch pauses the routine. */
const RoutineRow = ({ routine }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const { id, name, days, time, activity, enabled } = routine;
  const { icon, tone } = ACTIVITY_STYLES[activity];
  const toggling = useAsyncAction(() => dispatch(updateRoutine(id, { enabled: !enabled })));

  const enabledSwitch = (
    <Touchable
      role="switch"
      label={name}
      aria-checked={enabled}
      style={styles.switchTarget}
      onPress={toggling.runAction}
    >
      <SwitchIndicator value={enabled} />
    </Touchable>
  );

  return (
    <SplitRow
      label={[name, time, formatDays(days, t)]}
      title={name}
      detail={time}
      isMuted={!enabled}
      leading={
        !isCompact && <IconBadge icon={icon} tone={enabled ? tone : 'neutral'} size={BADGE_SIZE} />
      }
      trailingControl={enabledSwitch}
      footer={<DayLetters days={days} style={!isCompact && styles.indented} />}
      errorCode={toggling.errorCode}
      onPress={() => navigation.navigate('RoutineEditor', { routineId: id })}
    />
  );
};

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    switchTarget: { alignItems: 'flex-end' },
    indented: { marginLeft: BADGE_SIZE + spacing.medium },
  });

export default RoutineRow;
