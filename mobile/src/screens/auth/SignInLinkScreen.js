import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button.js';
import EmailForm from '../../components/EmailForm.js';
import FormCard from '../../components/FormCard.js';
import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useFormAction } from '../../hooks/useFormAction.js';
import { useMountEffect } from '../../hooks/useMountEffect.js';
import { requestSignInLink, signInWithLink } from '../../store/session/authThunks.js';
import { selectSettings } from '../../store/settingsSlice.js';

/** Redeems `linkToken` at once when this phone requested it, and otherwise asks for the address. */
const LinkRedemption = ({ linkToken }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { signInLinkEmail, isPasswordResetRequested } = useSelector(selectSettings);
  const [email, setEmail] = useState(signInLinkEmail ?? '');

  const redemption = useFormAction(['email'], () => dispatch(signInWithLink({ email, linkToken })));
  const renewal = useFormAction(['email'], async () => {
    const request = { email, isPasswordReset: isPasswordResetRequested };
    await dispatch(requestSignInLink(request));
    navigation.navigate('LinkSent', request);
  });

  useMountEffect(() => {
    if (signInLinkEmail !== null) redemption.runAction();
  });

  // The server gives this code for a mistyped address too, and then leaves the token unused.
  const isRejected = redemption.errorCode === 'invalid_token';
  const textKey = isRejected ? 'auth.rejectedLink' : 'auth.signInLink';
  useAnnouncement(isRejected && t('auth.rejectedLink.heading'));

  return (
    <FormCard title={t(`${textKey}.heading`)} description={t(`${textKey}.description`)}>
      <EmailForm
        form={isRejected ? renewal : redemption}
        submitLabel={t(isRejected ? 'auth.requestNewLink' : 'auth.signIn.title')}
        value={email}
        onChangeText={setEmail}
      />
      {isRejected && (
        <Button
          label={t('auth.rejectedLink.retry')}
          variant="text"
          onPress={redemption.runAction}
        />
      )}
    </FormCard>
  );
};

const SignInLinkScreen = ({ route }) => {
  const { t } = useTranslation();
  const { token } = route.params;

  return (
    <Screen header={<Header title={t('auth.signIn.title')} />}>
      <LinkRedemption key={token} linkToken={token} />
    </Screen>
  );
};

export default SignInLinkScreen;
