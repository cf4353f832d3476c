import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Chip from '../../../components/Chip.js';
import Icon from '../../../components/Icon.js';
import IconButton from '../../../components/IconButton.js';
import Stack from '../../../components/Stack.js';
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
  const { icon } = ACTIVITY_STYLES[activity];
  const activityTitle = t(`routines.activities.${activity}.title`);
  const openLabel = t('routines.openLabel', { activity: activityTitle, name });
  const openLinkedActivity = () => dispatch(openActivity(activity));

  const toggling = useAsyncAction(async () => {
    if (isChecked) return dispatch(uncheckRoutine(id));
    showToast({ text: t('routines.ticked'), sparkCount: await dispatch(checkRoutine(id)) });
  });

  const openControl = isCompact ? (
    <IconButton label={openLabel} icon={icon} color="primary" onPress={openLinkedActivity} />
  ) : (
    <Chip
      label={t('routines.open')}
      accessibilityLabel={openLabel}
      icon={icon}
      tone="primary"
      onPress={openLinkedActivity}
    />
  );

  return (
    <SplitRow
      role="checkbox"
      label={[name, time]}
      aria-checked={isChecked}
      trailingControl={activity !== 'custom' && openControl}
      errorCode={toggling.errorCode}
      onPress={toggling.runAction}
    >
      <View style={[styles.check, isChecked && styles.filledCheck]}>
        {isChecked && <Icon icon={Check} color="surface" size={18} strokeWidth={3} />}
      </View>
      <Stack gap="none" isFlexible>
        <AppText variant="bodyStrong" color={isChecked ? 'textSecondary' : 'text'}>
          {name}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {time}
        </AppText>
      </Stack>
    </SplitRow>
  );
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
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
