import { isBlank } from '@stillspark/core';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ErrorNotice from '../../components/ErrorNotice.js';
import Header from '../../components/Header.js';
import ListScreen from '../../components/ListScreen.js';
import Notice from '../../components/Notice.js';
import PromptCard from '../../components/PromptCard.js';
import RecordsNotice from '../../components/RecordsNotice.js';
import Stack from '../../components/Stack.js';
import { useRecordPages } from '../../hooks/useRecordPages.js';
import { selectJournal, selectLoadedEntries } from '../../store/journal/journalSlice.js';
import { loadNextJournalPage } from '../../store/journal/journalThunks.js';
import { selectAccountStage } from '../../store/session/sessionSlice.js';
import CalendarView from './components/CalendarView.js';
import EntryListItem from './components/EntryListItem.js';
import EntryListStatus from './components/EntryListStatus.js';
import JournalToolbar from './components/JournalToolbar.js';
import ProtectionOffers from './components/ProtectionOffers.js';
import SearchField from './components/SearchField.js';
import { useEntrySearch } from './hooks/useEntrySearch.js';
import { useUndoableDeletion } from './hooks/useUndoableDeletion.js';

const NO_CRITERIA = { query: '', tag: null, mood: null };

const JournalScreen = () => {
  const { t } = useTranslation();
  const canWrite = useSelector(selectAccountStage) === 'active';
  const [view, setView] = useState('list');
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const isSearching = !isBlank(criteria.query) || criteria.tag !== null || criteria.mood !== null;
  const loadedEntries = useSelector(selectLoadedEntries);
  const pages = useRecordPages({
    paging: useSelector(selectJournal),
    recordCount: loadedEntries.length,
    loadPage: loadNextJournalPage,
  });
  const search = useEntrySearch(criteria, isSearching);
  const deletion = useUndoableDeletion();
  const source = isSearching ? search : { ...pages, entries: loadedEntries };
  const entries = view === 'list' ? source.entries : [];

  function changeCriteria(changes) {
    setCriteria({ ...criteria, ...changes });
    setView('list');
  }

  function changeView(nextView) {
    setCriteria(NO_CRITERIA);
    setView(nextView);
  }

  const listHeader = (
    <Stack>
      <SearchField query={criteria.query} onChange={(query) => changeCriteria({ query })} />
      {canWrite && !isSearching && (
        <PromptCard
          caption={t('journal.privacyCaption')}
          actionLabel={t('journal.newEntry')}
          actionIcon={Plus}
        />
      )}
      <RecordsNotice />
      {pages.unreadableCount > 0 && (
        <Notice tone="spark" text={t('journal.unreadable', { count: pages.unreadableCount })} />
      )}
      {canWrite && !isSearching && <ProtectionOffers />}
      <JournalToolbar
        criteria={criteria}
        view={view}
        onChangeCriteria={changeCriteria}
        onChangeView={changeView}
      />
    </Stack>
  );

  const deletionStatus = (deletion.canUndo || deletion.errorCode) && (
    <>
      <ErrorNotice errorCode={deletion.errorCode} />
      {deletion.canUndo && (
        <Notice
          text={t('journal.deleted')}
          icon={Trash}
          isAnnounced
          actionLabel={t('journal.undo')}
          onAction={deletion.undoDeletion}
        />
      )}
    </>
  );

  return (
    <ListScreen
      header={<Header title={t('journal.title')} leading={canWrite ? 'none' : 'back'} />}
      footer={deletionStatus}
      data={entries}
      renderItem={({ item, index }) => (
        <EntryListItem
          entry={item}
          previousEntry={entries[index - 1]}
          onDelete={deletion.deleteEntry}
        />
      )}
      onEndReached={view === 'list' ? source.loadNextPage : undefined}
      ListHeaderComponent={listHeader}
      ListFooterComponent={
        view === 'list' ? (
          <EntryListStatus source={source} isSearching={isSearching} canWrite={canWrite} />
        ) : (
          <CalendarView onDelete={deletion.deleteEntry} />
        )
      }
    />
  );
};

export default JournalScreen;
