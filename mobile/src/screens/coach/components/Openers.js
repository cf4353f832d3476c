import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import Stack from '../../../components/Stack.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { getTopicBadge } from './topicBadges.js';

const OPENER_TOPICS = ['school', 'friends', 'overthinking'];

/** The empty state, with three first messages. A tap calls `onChoose(text)`. */
const Openers = ({ onChoose }) => {
  const { t } = useTranslation();
  const selection = useAsyncAction(onChoose);

  return (
    <Stack gap="small">
      <EmptyState
        icon={MessagesSquare}
        title={t('coach.intro.title')}
        description={t('coach.intro.description')}
      />
      <RowGroup>
        {OPENER_TOPICS.map((topic) => (
          <ListRow
            key={topic}
            title={t(`coach.openers.${topic}`)}
            {...getTopicBadge(topic)}
            onPress={() => selection.runAction(t(`coach.openers.${topic}`))}
          />
        ))}
      </RowGroup>
      <ErrorNotice errorCode={selection.errorCode} />
    </Stack>
  );
};

export default Openers;
