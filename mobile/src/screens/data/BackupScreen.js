import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '../../components/Button.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { createBackup } from '../../store/dataTransferThunks.js';
import { updateSettings } from '../../store/settingsSlice.js';
import LockCheck from '../appLock/components/LockCheck.js';
import TransferIntro from './components/TransferIntro.js';
import TransferResult from './components/TransferResult.js';
import TransferScreen from './components/TransferScreen.js';
import { useLastBackupText } from './hooks/useLastBackupText.js';
import { useSharedFile } from './hooks/useSharedFile.js';

const FACTS = [
  { name: 'encryption', icon: Lock, tone: 'overthinking' },
  { name: 'location', icon: Cloud, tone: 'confidence' },
  { name: 'newPhone', icon: Smartphone, tone: 'stress' },
];

const BackupForm = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const lastBackupText = useLastBackupText();
  const { file, fraction, errorCode, shareFile } = useSharedFile(createBackup);

  // The share sheet does not report whether the file was saved, so the user confirms it.
  const confirmation = useAsyncAction(async () => {
    await dispatch(updateSettings({ lastBackupDate: file.backupDate }));
    navigation.goBack();
  });

  const actions = file ? (
    <>
      <Button label={t('data.backup.confirm')} onPress={confirmation.runAction} />
      <Button label={t('data.shareFile')} variant="text" onPress={shareFile} />
    </>
  ) : (
    <Button label={t('data.backup.start')} onPress={shareFile} />
  );

  return (
    <TransferScreen
      title={t('data.backup.title')}
      progressLabel={t('data.backup.progress')}
      fraction={fraction}
      errorCode={errorCode ?? confirmation.errorCode}
      actions={actions}
      isCentered={file !== null}
    >
      {file ? (
        <TransferResult
          textKey="data.backup.result"
          icon={Archive}
          warnings={[
            file.unreadableCount > 0 && t('data.unreadable', { count: file.unreadableCount }),
          ]}
        />
      ) : (
        <TransferIntro textKey="data.backup" facts={FACTS} statusText={lastBackupText} />
      )}
    </TransferScreen>
  );
};

const BackupScreen = () => (
  <LockCheck>
    <BackupForm />
  </LockCheck>
);

export default BackupScreen;
