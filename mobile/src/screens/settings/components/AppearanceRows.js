import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import ErrorNotice from '../../../components/ErrorNotice.js';
import RowGroup from '../../../components/RowGroup.js';
import SegmentedControl from '../../../components/SegmentedControl.js';
import Stack from '../../../components/Stack.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { selectSettings, updateSettings } from '../../../store/settingsSlice.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

const APPEARANCES = ['system', 'light', 'dark'];

const AppearanceRows = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useThemedStyles(createStyles);
  const settings = useSelector(selectSettings);
  const change = useAsyncAction((appearance) => dispatch(updateSettings({ appearance })));

  return (
    <RowGroup title={t('settings.appearance.title')}>
      <Stack style={styles.row}>
        <SegmentedControl
          label={t('settings.appearance.title')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`),
          }))}
          value={settings.appearance}
          onChange={change.runAction}
        />
        <ErrorNotice errorCode={change.errorCode} />
      </Stack>
    </RowGroup>
  );
};

const createStyles = ({ spacing }) => StyleSheet.create({ row: { padding: spacing.medium } });

export default AppearanceRows;
