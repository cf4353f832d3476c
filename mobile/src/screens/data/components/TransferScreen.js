import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Header from '../../../components/Header.js';
import ProgressBar from '../../../components/ProgressBar.js';
import Screen from '../../../components/Screen.js';
import Stack from '../../../components/Stack.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useThemedStyles } from '../../../theme/useTheme.js';

const TransferProgress = ({ label, fraction }) => {
  const { useKeepAwake } = useDevice();
  const styles = useThemedStyles(createStyles);
  useKeepAwake();
  useAnnouncement(label);

  return (
    <Stack gap="small" style={styles.progress}>
      <AppText variant="label" color="textSecondary" isCentered>
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </Stack>
  );
};

/** A screen whose footer shows a progress bar in place of `actions` while `fraction` is not null. */
const TransferScreen = ({ title, progressLabel, fraction, errorCode, actions, ...screenProps }) => (
  <Screen
    header={<Header title={title} />}
    footer={
      <>
        <ErrorNotice errorCode={errorCode} />
        {fraction === null ? (
          actions
        ) : (
          <TransferProgress label={progressLabel} fraction={fraction} />
        )}
      </>
    }
    {...screenProps}
  />
);

const createStyles = ({ sizes }) =>
  StyleSheet.create({ progress: { minHeight: sizes.button, justifyContent: 'center' } });

export default TransferScreen;
