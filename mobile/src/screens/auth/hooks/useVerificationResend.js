import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useToast } from '../../../components/ToastProvider.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { updateEmail } from '../../../store/session/profileThunks.js';

/** Returns the action that mails a new verification link to the user's unconfirmed `email`. */
export function useVerificationResend(email) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();

  return useAsyncAction(async () => {
    await dispatch(updateEmail(email));
    showToast({ text: t('auth.mailSent') });
  });
}
