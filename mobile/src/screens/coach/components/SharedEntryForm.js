import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { countCharacters, MAX_SHARED_ENTRY_LENGTH } from '@stillspark/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import ConfirmSheet from '../../../components/ConfirmSheet.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import Header from '../../../components/Header.js';
import PageTitle from '../../../components/PageTitle.js';
import Screen from '../../../components/Screen.js';
import SectionHeading from '../../../components/SectionHeading.js';
import TextField from '../../../components/TextField.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { createConversationId } from '../../../store/coach/conversationThunks.js';
import { useMessageSending } from '../hooks/useMessageSending.js';
import CharacterCount from './CharacterCount.js';
import MessageBubble from './MessageBubble.js';

const EDITOR_HEIGHT = 168;

/** Edits have no stored draft, which would outlive the entry, so leaving asks first. */
const SharedEntryForm = ({ entryText }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { sendMessage } = useMessageSending();
  const [sharedEntry, setSharedEntry] = useState(entryText);
  const [isEditing, setIsEditing] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);
  const text = t('coach.share.message');

  const sending = useAsyncAction(async () => {
    const conversationId = dispatch(createConversationId());
    await sendMessage(conversationId, { text, sharedEntry });
    navigation.replace('Conversation', { conversationId });
  });

  usePreventRemove(sharedEntry !== entryText, ({ data: { action } }) => {
    const isSent = action.type === 'REPLACE';
    if (isSent) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function changeSharedEntry(nextText) {
    sending.clearError();
    setSharedEntry(nextText);
  }

  return (
    <Screen
      header={<Header variant="plain" leading="close" />}
      footer={
        <>
          <ErrorNotice errorCode={sending.errorCode} />
          <Button
            label={t('coach.share.send')}
            isBusy={sending.isPending}
            onPress={sending.runAction}
          />
        </>
      }
    >
      <PageTitle title={t('coach.share.title')} description={t('coach.share.description')} />
      <MessageBubble message={{ role: 'user', text }} />
      <Card>
        <SectionHeading title={t('coach.share.entry')}>
          <Button
            label={t(isEditing ? 'common.done' : 'common.edit')}
            variant="text"
            onPress={() => setIsEditing(!isEditing)}
          />
        </SectionHeading>
        {isEditing ? (
          <TextField
            label={t('coach.share.field')}
            isLabelHidden
            autoFocus
            multiline
            minHeight={EDITOR_HEIGHT}
            value={sharedEntry}
            onChangeText={changeSharedEntry}
          />
        ) : (
          <AppText>{sharedEntry}</AppText>
        )}
        <CharacterCount length={countCharacters(sharedEntry)} limit={MAX_SHARED_ENTRY_LENGTH} />
      </Card>
      {blockedAction && (
        <ConfirmSheet
          title={t('coach.share.discard.title')}
          message={t('coach.share.discard.message')}
          confirmLabel={t('coach.share.discard.confirm')}
          confirmVariant="primary"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
};

export default SharedEntryForm;
