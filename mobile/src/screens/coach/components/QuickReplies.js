import Chip from '../../../components/Chip.js';
import ChipGroup from '../../../components/ChipGroup.js';
import ErrorNotice from '../../../components/ErrorNotice.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useMessageSending } from '../hooks/useMessageSending.js';

const QuickReplies = ({ message: { conversationId, quickReplies } }) => {
  const { sendMessage } = useMessageSending();
  const sending = useAsyncAction((text) => sendMessage(conversationId, { text }));

  return (
    <>
      <ChipGroup>
        {quickReplies.map((text) => (
          <Chip key={text} label={text} tone="primary" onPress={() => sending.runAction(text)} />
        ))}
      </ChipGroup>
      <ErrorNotice errorCode={sending.errorCode} />
    </>
  );
};

export default QuickReplies;
