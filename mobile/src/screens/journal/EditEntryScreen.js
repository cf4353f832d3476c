import { useDispatch } from 'react-redux';

import StoredEntry from '../../components/StoredEntry.js';
import { updateEntry } from '../../store/journal/journalThunks.js';
import EntryEditor from './components/EntryEditor.js';

const EditEntryScreen = ({ route }) => {
  const dispatch = useDispatch();

  return (
    <StoredEntry
      entryKey={route.params.entryKey}
      renderScreen={(entry) => (
        <EntryEditor
          initialEntry={entry}
          onSave={(editedEntry) => dispatch(updateEntry(editedEntry))}
        />
      )}
    />
  );
};

export default EditEntryScreen;
