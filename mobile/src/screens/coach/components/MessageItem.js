import { memo } from 'react';
import { useSelector } from 'react-redux';

import Stack from '../../../components/Stack.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { selectRemainingMessageCount } from '../../../store/coach/coachSlice.js';
import HelpCard from '../../help/components/HelpCard.js';
import BreakReminder from './BreakReminder.js';
import DailyLimitCard from './DailyLimitCard.js';
import DeliveryStatus from './DeliveryStatus.js';
import MessageBubble from './MessageBubble.js';
import QuickReplies from './QuickReplies.js';
import SuggestionCard from './SuggestionCard.js';

/** A message with what belongs below it. `risk` selects the contents of its Help card, if any. */
const MessageItem = ({ message, risk, isLatest, isAnnounced, onLayout }) => {
  const isLimitReached = useSelector((state) => selectRemainingMessageCount(state) === 0);
  const { conversationId, flagged, isPending, quickReplies, role, suggestion } = message;
  const isReply = role === 'coach';
  const hasHelpCard = isReply && (flagged || (isLatest && suggestion?.type === 'help'));
  // Neither the limit nor a break is mentioned beside the Help card.
  const hasUsageNotice = isLatest && !hasHelpCard;
  useAnnouncement(isAnnounced && isReply && message.text);

  return (
    <Stack onLayout={onLayout}>
      <MessageBubble message={message} />
      {isLatest && isPending && <DeliveryStatus conversationId={conversationId} />}
      {isLatest && quickReplies && !isLimitReached && <QuickReplies message={message} />}
      {suggestion && <SuggestionCard suggestion={suggestion} />}
      {hasHelpCard && (
        <HelpCard
          topic={risk?.category === 'abuse' ? 'abuse' : 'crisis'}
          // The server's screen reports no `risk`, so its flag is treated as an emergency.
          isEmergency={risk?.isMedicalEmergency ?? flagged}
        />
      )}
      {hasUsageNotice && (isLimitReached ? <DailyLimitCard /> : <BreakReminder />)}
    </Stack>
  );
};

export default memo(MessageItem);
