import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { useRecordQuery } from '../hooks/useRecordQuery.js';
import { findEntry } from '../store/journal/journalThunks.js';
import EmptyState from './EmptyState.js';
import Header from './Header.js';
import Screen from './Screen.js';

/** Decrypts the journal entry with `entryKey`, then shows the screen from `renderScreen(entry)`. */
const StoredEntry = ({ entryKey, renderScreen }) => {
  const { t } = useTranslation();
  const { data: entry, isLoading } = useRecordQuery(findEntry, entryKey);
  if (entry !== null) return renderScreen(entry);

  return (
    <Screen header={<Header variant="plain" />} isCentered>
      {!isLoading && (
        <EmptyState icon={NotebookPen} tone="neutral" title={t('journal.detail.missing')} />
      )}
    </Screen>
  );
};

export default StoredEntry;
