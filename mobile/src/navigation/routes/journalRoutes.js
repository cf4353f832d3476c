import EditEntryScreen from '../../screens/journal/EditEntryScreen.js';
import EntryDetailScreen from '../../screens/journal/EntryDetailScreen.js';
import JournalScreen from '../../screens/journal/JournalScreen.js';
import NewEntryScreen from '../../screens/journal/NewEntryScreen.js';

export const journalRoutes = [
  // While consent is pending there are no tabs, but entries that were written before stay readable.
  { name: 'PastEntries', component: JournalScreen, stages: ['consentPending'] },
  { name: 'EntryDetail', component: EntryDetailScreen, stages: ['consentPending', 'active'] },
  { name: 'NewEntry', component: NewEntryScreen, stages: ['active'], isPractice: true },
  { name: 'EditEntry', component: EditEntryScreen, stages: ['active'], isPractice: true },
];
