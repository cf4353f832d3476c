import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { deliverMessages, submitMessage } from '../../../store/coach/coachThunks.js';

export function useMessageSending() {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function openPaywallIfRequired(error) {
    if (error.code === 'subscription_required') navigation.navigate('Paywall');
  }

  // The thread holds the error of a failed delivery, and shows it below the message.
  function startDelivery(conversationId) {
    dispatch(deliverMessages(conversationId)).catch(openPaywallIfRequired);
  }

  /** `content` is `{ text, sharedEntry }`. Resolves once it is stored, before any request. */
  async function sendMessage(conversationId, content) {
    try {
      const { flagged } = await dispatch(submitMessage(conversationId, content));
      // The keyboard would cover the Help card.
      if (flagged) Keyboard.dismiss();
      else startDelivery(conversationId);
    } catch (error) {
      openPaywallIfRequired(error);
      throw error;
    }
  }

  return { sendMessage, startDelivery };
}
