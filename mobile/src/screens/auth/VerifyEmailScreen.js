import Check from 'lucide-react-native/icons/check';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import Header from '../../components/Header.js';
import LoadingIndicator from '../../components/LoadingIndicator.js';
import Screen from '../../components/Screen.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { verifyEmail } from '../../store/session/profileThunks.js';
import { selectUser } from '../../store/session/sessionSlice.js';
import { useVerificationResend } from './hooks/useVerificationResend.js';

const VerifyEmailScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { email, isEmailVerified } = useSelector(selectUser);
  const { token } = route.params;

  const verification = useAsyncAction(() => dispatch(verifyEmail(token)));
  const resend = useVerificationResend(email);
  const isRejected = verification.errorCode === 'invalid_token';

  const redeemToken = useEffectEvent(() => {
    if (!isEmailVerified) verification.runAction();
  });
  useEffect(() => redeemToken(), [token]);
  useAnnouncement(isEmailVerified && t('auth.verifyEmail.confirmed'));

  return (
    <Screen header={<Header title={t('account.email.title')} leading="close" />}>
      {isEmailVerified ? (
        <Card>
          <EmptyState
            icon={Check}
            tone="success"
            title={t('auth.verifyEmail.confirmed')}
            description={email}
          />
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </Card>
      ) : (
        <Card>
          <EmptyState icon={Mail} title={t('auth.verifyEmail.heading')} description={email} />
          {verification.isPending && <LoadingIndicator />}
          <ErrorNotice
            errorCode={resend.errorCode ?? verification.errorCode}
            onRetry={isRejected ? undefined : verification.runAction}
          />
          {isRejected && (
            <Button
              label={t('auth.requestNewLink')}
              isBusy={resend.isPending}
              onPress={resend.runAction}
            />
          )}
        </Card>
      )}
    </Screen>
  );
};

export default VerifyEmailScreen;
