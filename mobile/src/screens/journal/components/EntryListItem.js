import SectionHeading from '../../../components/SectionHeading.js';
import Stack from '../../../components/Stack.js';
import { formatDate } from '../../../locales/formatDate.js';
import EntryRow from './EntryRow.js';

/** A row, under its month's name when `previousEntry` is from another month. */
const EntryListItem = ({ entry, previousEntry, onDelete }) => (
  <Stack gap="small">
    {entry.date.slice(0, 7) !== previousEntry?.date.slice(0, 7) && (
      <SectionHeading title={formatDate(entry.date, 'month')} />
    )}
    <EntryRow entry={entry} onDelete={onDelete} />
  </Stack>
);

export default EntryListItem;
