import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import Chip from '../../../components/Chip.js';
import Icon from '../../../components/Icon.js';
import { useToast } from '../../../components/ToastProvider.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout.js';
import { openActivity } from '../../../store/routines/activityThunks.js';
import { checkRoutine, uncheckRoutine } from '../../../store/routines/routineThunks.js';
import { useThemedStyles } from '../../../theme/useTheme.js';
import { ACTIVITY_STYLES } from './activityStyles.js';
import SplitRow from './SplitRow.js';

const CHECK_SIZE = 28;

/** One of today's routines: a tick, and a control that opens its linked activity. */
const RoutineCheckRow = ({ routine: { id, name, time, activity }, isChecked }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const styles = useThemedStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const activityTitle = t(`routines.activities.${activity}.title`);

  const toggling = useAsyncAction(async () => {
    if (isChecked) return dispatch(uncheckRoutine(id));
    showToast({ text: t('routines.ticked'), sparkCount: await dispatch(checkRoutine(id)) });
  });

  const checkMark = (
    <View style={[styles.check, isChecked && styles.filledCheck]}>
      {isChecked && <Icon icon={Check} color="surface" size={18} strokeWidth={3} />}
    </View>
  );

  const openControl = activity !== 'custom' && (
    <Chip
      label={t('routines.open')}
      accessibilityLabel={t('routines.openLabel', { activity: activityTitle, name })}
      icon={ACTIVITY_STYLES[activity].icon}
      tone="primary"
      onPress={() => dispatch(openActivity(activity))}
    />
  );

  return (
    <SplitRow
      role="checkbox"
      aria-checked={isChecked}
      title={name}
      detail={time}
      isMuted={isChecked}
      leading={checkMark}
      trailingControl={!isCompact && openControl}
      footer={isCompact && openControl && <View style={styles.footer}>{openControl}</View>}
      errorCode={toggling.errorCode}
      onPress={toggling.runAction}
    />
  );
};

const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    footer: { paddingBottom: spacing.medium },
    check: {
      width: CHECK_SIZE,
      height: CHECK_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.controlBorder,
      borderRadius: CHECK_SIZE / 2,
    },
    filledCheck: { borderColor: colors.success, backgroundColor: colors.success },
  });

export default RoutineCheckRow;
