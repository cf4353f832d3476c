import Check from 'lucide-react-native/icons/check';
import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import ListRow from '../../../components/ListRow.js';
import Notice from '../../../components/Notice.js';
import PageTitle from '../../../components/PageTitle.js';
import RowGroup from '../../../components/RowGroup.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { formatDate } from '../../../locales/formatDate.js';

const COLLECTION_BADGES = {
  journalEntries: { icon: NotebookPen, tone: 'overthinking' },
  moodCheckIns: { icon: Heart, tone: 'emotions' },
  drafts: { icon: Pencil, tone: 'overthinking' },
  enrollments: { icon: Compass, tone: 'confidence' },
  reflections: { icon: Lightbulb, tone: 'confidence' },
  routines: { icon: Repeat, tone: 'social' },
  routineChecks: { icon: Check, tone: 'social' },
  conversations: { icon: MessagesSquare, tone: 'stress' },
  messages: { icon: MessageCircle, tone: 'stress' },
};

const NOTICE_TONES = {
  updatedCount: 'primary',
  unchangedCount: 'neutral',
  excessRoutineCount: 'spark',
  invalidCount: 'spark',
};

const RestorePreview = ({ summary }) => {
  const { t } = useTranslation();
  const addedCounts = Object.entries(summary.addedCounts);
  const title = t(`data.restore.preview.${summary.hasChanges ? 'title' : 'noChanges'}`);
  const description = summary.backupDate
    ? t('data.restore.preview.backup', { date: formatDate(summary.backupDate, 'medium') })
    : t('data.restore.preview.export');
  useAnnouncement(title);

  return (
    <>
      <PageTitle title={title} description={description} />
      {addedCounts.length > 0 && (
        <RowGroup>
          {addedCounts.map(([collectionName, count]) => (
            <ListRow
              key={collectionName}
              title={t(`data.collections.${collectionName}`)}
              {...COLLECTION_BADGES[collectionName]}
              trailing={
                <AppText variant="heading" color="primary">
                  {count}
                </AppText>
              }
            />
          ))}
        </RowGroup>
      )}
      {Object.entries(NOTICE_TONES)
        .filter(([countName]) => summary[countName] > 0)
        .map(([countName, tone]) => (
          <Notice
            key={countName}
            tone={tone}
            text={t(`data.restore.preview.${countName}`, { count: summary[countName] })}
          />
        ))}
    </>
  );
};

export default RestorePreview;
