import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { registerExpoModule, registerTurboModule } from './registry.js';

const BIOMETRIC_STRONG = 3;

export const temporaryDirectory = new Directory('file:///mock/tmp/');

/** What the system's dialogs have received, and how the user answers them. */
export const dialogs = {};

beforeEach(() => {
  if (temporaryDirectory.exists) temporaryDirectory.delete();
  temporaryDirectory.create({ intermediates: true });
  Object.assign(dialogs, {
    sharedFile: null,
    pickerText: null,
    isBiometricMatch: true,
    timeDialog: null,
  });
});

registerExpoModule('ExpoSharing', {
  async shareAsync(url, { mimeType }) {
    dialogs.sharedFile = { mimeType, text: await new File(url).text() };
  },
});

function copyPickedFile(directory) {
  const file = new File(directory, 'My export (1).json');
  file.create({ intermediates: true });
  file.write(dialogs.pickerText);
  return file.uri;
}

registerExpoModule('ExpoDocumentPicker', {
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (dialogs.pickerText === null) return { canceled: true, assets: null };
    const sourceUri =
      Platform.OS === 'ios' ? copyPickedFile(temporaryDirectory) : 'content://downloads/1';
    const cacheDirectory = new Directory(Paths.cache, 'DocumentPicker');
    const uri = copyToCacheDirectory ? copyPickedFile(cacheDirectory) : sourceUri;
    return { canceled: false, assets: [{ uri }] };
  },
});

registerExpoModule('ExpoLocalAuthentication', {
  getEnrolledLevelAsync: async () => BIOMETRIC_STRONG,
  authenticateAsync: async () =>
    dialogs.isBiometricMatch ? { success: true } : { success: false, error: 'user_cancel' },
});

registerTurboModule('RNCTimePicker', {
  // A call while the dialog is open only replaces its time, and never settles.
  open: ({ value }) =>
    new Promise((resolve) => {
      dialogs.timeDialog = { resolve, ...dialogs.timeDialog, timestamp: value };
    }),
  async dismiss() {
    dialogs.timeDialog = null;
  },
});
for (const name of ['RNCDatePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  registerTurboModule(name, {});
}

/** Turns the open time picker on by `durationMs`. On Android, `confirmTimeDialog` must follow. */
export async function turnTimePicker(durationMs) {
  if (Platform.OS === 'android') {
    await waitFor(() => expect(dialogs.timeDialog).not.toBeNull());
    dialogs.timeDialog.timestamp += durationMs;
    return;
  }
  const wheel = await waitFor(() => screen.UNSAFE_getByType('RNDateTimePicker'));
  fireEvent(wheel, 'change', { nativeEvent: { timestamp: wheel.props.date + durationMs } });
}

export function confirmTimeDialog() {
  const { timeDialog } = dialogs;
  timeDialog?.resolve({ action: 'timeSetAction', timestamp: timeDialog.timestamp });
}
