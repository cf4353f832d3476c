import Eye from 'lucide-react-native/icons/eye';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button.js';
import RecordsNotice from '../../components/RecordsNotice.js';
import SparkIcon from '../../components/SparkIcon.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { applyRestore, pickDocument, previewRestore } from '../../store/dataTransferThunks.js';
import { selectRecordsErrorCode } from '../../store/recordsSlice.js';
import RestorePreview from './components/RestorePreview.js';
import TransferIntro from './components/TransferIntro.js';
import TransferResult from './components/TransferResult.js';
import TransferScreen from './components/TransferScreen.js';
import { useTransfer } from './hooks/useTransfer.js';

const FACTS = [
  { name: 'preview', icon: Eye, tone: 'stress' },
  { name: 'merge', icon: NotebookPen, tone: 'overthinking' },
  { name: 'progress', icon: SparkIcon, tone: 'spark' },
];

const RestoreScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const canOpenRecords = useSelector(selectRecordsErrorCode) === null;
  const { fraction, runTransfer } = useTransfer();
  const [{ page, source, summary }, setState] = useState({ page: 'intro' });
  const { runAction: runStep, errorCode } = useAsyncAction((step) => step());

  async function chooseFile() {
    const document = await dispatch(pickDocument());
    if (document === null) return;
    setState({ page: 'intro' });
    setState({ page: 'preview', ...(await runTransfer(previewRestore, document)) });
  }

  async function restoreRecords() {
    await runTransfer(applyRestore, source);
    setState({ page: 'result' });
  }

  const actionsByPage = {
    intro: (
      <Button
        label={t('data.restore.chooseFile')}
        isDisabled={!canOpenRecords}
        onPress={() => runStep(chooseFile)}
      />
    ),
    preview: (
      <>
        {summary?.hasChanges ? (
          <Button label={t('data.restore.start')} onPress={() => runStep(restoreRecords)} />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )}
        <Button
          label={t('data.restore.chooseAnotherFile')}
          variant="text"
          onPress={() => runStep(chooseFile)}
        />
      </>
    ),
    result: <Button label={t('common.done')} onPress={navigation.goBack} />,
  };

  return (
    <TransferScreen
      title={t('data.restore.title')}
      progressLabel={t(page === 'intro' ? 'data.restore.checking' : 'data.restore.progress')}
      fraction={fraction}
      errorCode={errorCode}
      actions={actionsByPage[page]}
      pageKey={page}
      isCentered={page === 'result'}
    >
      <RecordsNotice />
      {page === 'intro' && <TransferIntro textKey="data.restore" facts={FACTS} />}
      {page === 'preview' && <RestorePreview summary={summary} />}
      {page === 'result' && <TransferResult textKey="data.restore.result" />}
    </TransferScreen>
  );
};

export default RestoreScreen;
