import { normalizeEmail } from '@stillspark/core';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import Header from '../../components/Header.js';
import Notice from '../../components/Notice.js';
import Screen from '../../components/Screen.js';
import { useToast } from '../../components/ToastProvider.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { requestSignInLink } from '../../store/session/authThunks.js';

/** The route's parameters are the request that was sent: `{ email, isPasswordReset }`. */
const LinkSentScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const email = normalizeEmail(route.params.email);

  const resend = useAsyncAction(async () => {
    await dispatch(requestSignInLink(route.params));
    showToast({ text: t('auth.mailSent') });
  });

  return (
    <Screen header={<Header title={t('auth.signIn.title')} />}>
      <Card>
        <EmptyState
          icon={Mail}
          title={t('auth.linkSent.heading')}
          description={t('auth.linkSent.description', { email })}
        />
        <ErrorNotice errorCode={resend.errorCode} />
        <Button
          label={t('auth.linkSent.resend')}
          variant="secondary"
          isBusy={resend.isPending}
          onPress={resend.runAction}
        />
        <Button label={t('auth.linkSent.changeEmail')} variant="text" onPress={navigation.goBack} />
      </Card>
      <Notice text={t('auth.linkSent.hint')} tone="neutral" />
    </Screen>
  );
};

export default LinkSentScreen;
