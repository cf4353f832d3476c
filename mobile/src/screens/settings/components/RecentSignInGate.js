import { useTranslation } from 'react-i18next';

import FormCard from '../../../components/FormCard.js';
import ReauthenticationForm from '../../../components/ReauthenticationForm.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';

/** Replaces `children` while the server asks for a recent sign-in, then submits `form` again. */
const RecentSignInGate = ({ form, children }) => {
  const { t } = useTranslation();
  const isSignInRequired = form.errorCode === 'recent_signin_required';
  const title = t('auth.reauthentication.heading');
  useAnnouncement(isSignInRequired && title);
  if (!isSignInRequired) return children;

  return (
    <FormCard title={title} description={t('auth.reauthentication.description')}>
      <ReauthenticationForm onSuccess={form.runAction} />
    </FormCard>
  );
};

export default RecentSignInGate;
