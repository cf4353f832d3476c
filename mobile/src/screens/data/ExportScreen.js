import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.js';
import { createExport } from '../../store/dataTransferThunks.js';
import LockCheck from '../appLock/components/LockCheck.js';
import TransferIntro from './components/TransferIntro.js';
import TransferResult from './components/TransferResult.js';
import TransferScreen from './components/TransferScreen.js';
import { useSharedFile } from './hooks/useSharedFile.js';

const FACTS = [
  { name: 'writing', icon: NotebookPen, tone: 'overthinking' },
  { name: 'account', icon: UserRound, tone: 'stress', requiresSession: true },
  { name: 'plaintext', icon: Eye, tone: 'spark' },
];

const ExportForm = ({ expiredUserId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { file, fraction, errorCode, shareFile } = useSharedFile(createExport, expiredUserId);
  const isSignedIn = expiredUserId === undefined;

  const actions = file ? (
    <>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      <Button label={t('data.shareFile')} variant="text" onPress={shareFile} />
    </>
  ) : (
    <Button label={t('data.export.start')} onPress={shareFile} />
  );

  return (
    <TransferScreen
      title={t('data.export.title')}
      progressLabel={t('data.export.progress')}
      fraction={fraction}
      errorCode={errorCode}
      actions={actions}
      isCentered={file !== null}
    >
      {file ? (
        <TransferResult
          textKey="data.export.result"
          icon={Download}
          warnings={[
            isSignedIn && !file.hasServerData && t('data.export.offline'),
            file.areRecordKeysMissing && t('data.export.keysMissing'),
            file.unreadableCount > 0 && t('data.unreadable', { count: file.unreadableCount }),
          ]}
        />
      ) : (
        <TransferIntro
          textKey="data.export"
          facts={FACTS.filter((fact) => isSignedIn || !fact.requiresSession)}
        />
      )}
    </TransferScreen>
  );
};

/** Sign in passes `expiredUserId`, to export the writing of a user whose session has ended. */
const ExportScreen = ({ route }) => (
  <LockCheck userId={route.params?.expiredUserId}>
    <ExportForm expiredUserId={route.params?.expiredUserId} />
  </LockCheck>
);

export default ExportScreen;
