import { useDispatch, useSelector } from 'react-redux';

import { selectBlankEntry, selectNewEntryDates } from '../../store/journal/journalSlice.js';
import { createEntry } from '../../store/journal/journalThunks.js';
import EntryEditor from './components/EntryEditor.js';

const NewEntryScreen = () => {
  const dispatch = useDispatch();
  const blankEntry = useSelector(selectBlankEntry);
  const selectableDates = useSelector(selectNewEntryDates);

  return (
    <EntryEditor
      initialEntry={blankEntry}
      selectableDates={selectableDates}
      onSave={(entry) => dispatch(createEntry(entry))}
    />
  );
};

export default NewEntryScreen;
