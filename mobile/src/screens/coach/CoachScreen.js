import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button.js';
import ConfirmSheet from '../../components/ConfirmSheet.js';
import ListScreen from '../../components/ListScreen.js';
import SectionHeading from '../../components/SectionHeading.js';
import { useRecordPages } from '../../hooks/useRecordPages.js';
import { selectConversationList, selectConversations } from '../../store/coach/coachSlice.js';
import {
  createConversationId,
  deleteAllConversations,
  deleteConversation,
  loadConversationPage,
} from '../../store/coach/conversationThunks.js';
import CoachHeader from './components/CoachHeader.js';
import ConversationRow from './components/ConversationRow.js';
import Openers from './components/Openers.js';
import PagingStatus from './components/PagingStatus.js';
import { useMessageSending } from './hooks/useMessageSending.js';

const CoachScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const conversations = useSelector(selectConversations);
  const pages = useRecordPages({
    paging: useSelector(selectConversationList),
    recordCount: conversations.length,
    loadPage: loadConversationPage,
  });
  const { sendMessage } = useMessageSending();
  // `{ textKey, thunk }` of the deletion that awaits confirmation.
  const [deletion, setDeletion] = useState(null);

  async function startConversation(openerText) {
    const conversationId = dispatch(createConversationId());
    if (openerText) await sendMessage(conversationId, { text: openerText });
    navigation.navigate('Conversation', { conversationId });
  }

  const listHeader = (
    <SectionHeading title={t('coach.conversations')}>
      <Button
        label={t('coach.clearAll.action')}
        variant="text"
        onPress={() => setDeletion({ textKey: 'coach.clearAll', thunk: deleteAllConversations() })}
      />
    </SectionHeading>
  );

  const renderRow = ({ item }) => (
    <ConversationRow
      conversation={item}
      onDelete={() => setDeletion({ textKey: 'coach.delete', thunk: deleteConversation(item.id) })}
    />
  );

  return (
    <>
      <ListScreen
        header={<CoachHeader title={t('coach.title')} leading="none" />}
        footer={
          <Button label={t('coach.newConversation')} icon={Plus} onPress={startConversation} />
        }
        data={conversations}
        renderItem={renderRow}
        onEndReached={pages.loadNextPage}
        ListHeaderComponent={conversations.length > 0 ? listHeader : null}
        ListEmptyComponent={pages.isLoading ? null : <Openers onChoose={startConversation} />}
        ListFooterComponent={
          <PagingStatus pages={pages} unreadableTextKey="coach.unreadableConversations" />
        }
      />
      {deletion && (
        <ConfirmSheet
          title={t(`${deletion.textKey}.title`)}
          message={t(`${deletion.textKey}.message`)}
          confirmLabel={t(`${deletion.textKey}.confirm`)}
          onConfirm={() => dispatch(deletion.thunk)}
          onClose={() => setDeletion(null)}
        />
      )}
    </>
  );
};

export default CoachScreen;
