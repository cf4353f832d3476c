import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import ScreenFrame from '../../components/ScreenFrame.js';
import { useRecordPages } from '../../hooks/useRecordPages.js';
import { selectConversation, selectThread } from '../../store/coach/coachSlice.js';
import { getComposerDraftId, loadMessagePage } from '../../store/coach/conversationThunks.js';
import { loadUsage } from '../../store/coach/usageThunks.js';
import { useTheme } from '../../theme/useTheme.js';
import CoachHeader from './components/CoachHeader.js';
import Composer from './components/Composer.js';
import MessageList from './components/MessageList.js';
import Openers from './components/Openers.js';
import PagingStatus from './components/PagingStatus.js';
import { useMessageSending } from './hooks/useMessageSending.js';

/** The conversation with `conversationId` has no record until its first message. */
const ConversationScreen = ({ route }) => {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const dispatch = useDispatch();
  const conversation = useSelector((state) => selectConversation(state, conversationId));
  const thread = useSelector((state) => selectThread(state, conversationId));
  const pages = useRecordPages({
    paging: thread,
    recordCount: thread.messages.length,
    loadPage: loadMessagePage,
    argument: conversationId,
  });
  const { sendMessage } = useMessageSending();
  const title = conversation?.topic ? conversation.title : t('coach.title');
  const sendText = (text) => sendMessage(conversationId, { text });

  useEffect(() => {
    // Sending reads the usage again, and reports a failure then.
    dispatch(loadUsage()).catch(() => {});
  }, [dispatch]);

  return (
    <ScreenFrame
      header={<CoachHeader title={title} />}
      footer={<Composer draftId={getComposerDraftId(conversation?.id)} onSend={sendText} />}
    >
      {thread.messages.length > 0 ? (
        <MessageList messages={thread.messages} pages={pages} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding: spacing.gutter }}
        >
          <PagingStatus pages={pages} unreadableTextKey="coach.unreadableMessages" />
          {thread.isLoaded && <Openers onChoose={sendText} />}
        </ScrollView>
      )}
    </ScreenFrame>
  );
};

export default ConversationScreen;
