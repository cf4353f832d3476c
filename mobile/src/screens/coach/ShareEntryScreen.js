import { formatSharedEntry } from '@stillspark/core';

import StoredEntry from '../../components/StoredEntry.js';
import SharedEntryForm from './components/SharedEntryForm.js';

const ShareEntryScreen = ({ route }) => (
  <StoredEntry
    entryKey={route.params.entryKey}
    renderScreen={(entry) => <SharedEntryForm entryText={formatSharedEntry(entry)} />}
  />
);

export default ShareEntryScreen;
