import Mail from 'lucide-react-native/icons/mail';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button.js';
import EmailField from '../../components/EmailField.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import FormCard from '../../components/FormCard.js';
import Header from '../../components/Header.js';
import Logo from '../../components/Logo.js';
import Notice from '../../components/Notice.js';
import PasswordField from '../../components/PasswordField.js';
import Screen from '../../components/Screen.js';
import Stack from '../../components/Stack.js';
import { useFormAction } from '../../hooks/useFormAction.js';
import { requestSignInLink, signIn } from '../../store/session/authThunks.js';
import { selectIsVerificationPending } from '../../store/session/linkThunks.js';
import { selectExpiredUsers } from '../../store/session/sessionSlice.js';
import ExpiredUserOffers from './components/ExpiredUserOffers.js';

const SignInScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [expiredUser] = useSelector(selectExpiredUsers);
  const isVerificationPending = useSelector(selectIsVerificationPending);
  const passwordRef = useRef(null);
  const [email, setEmail] = useState(route.params?.email ?? expiredUser?.email ?? '');
  const [password, setPassword] = useState('');
  const [submittedMethod, setSubmittedMethod] = useState(null);

  const form = useFormAction(['email', 'password'], async (method) => {
    setSubmittedMethod(method);
    await dispatch(method === 'link' ? requestSignInLink({ email }) : signIn({ email, password }));
    if (method === 'link') navigation.navigate('LinkSent', { email });
  });

  return (
    <Screen header={<Header title={t('auth.signIn.title')} />}>
      {expiredUser ? <Notice text={t('auth.signIn.expired')} isAnnounced /> : <Logo size={72} />}
      {isVerificationPending && <Notice text={t('auth.signIn.verificationPending')} icon={Mail} />}
      <FormCard title={t('auth.signIn.heading')}>
        <EmailField
          value={email}
          errorCode={form.getFieldErrorCode('email')}
          textContentType="username"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={setEmail}
          onSubmitEditing={() => passwordRef.current.focus()}
        />
        <PasswordField
          ref={passwordRef}
          value={password}
          errorCode={form.getFieldErrorCode('password')}
          returnKeyType="go"
          onChangeText={setPassword}
          onSubmitEditing={() => form.runAction('password')}
        />
        <ErrorNotice errorCode={form.formErrorCode} />
        <Stack gap="small">
          <Button
            label={t('auth.signIn.title')}
            isBusy={form.isPending && submittedMethod === 'password'}
            onPress={() => form.runAction('password')}
          />
          <Button
            label={t('auth.requestLink')}
            variant="secondary"
            isBusy={form.isPending && submittedMethod === 'link'}
            onPress={() => form.runAction('link')}
          />
          <Button
            label={t('auth.signIn.forgotPassword')}
            variant="text"
            onPress={() => navigation.navigate('ForgotPassword', { email })}
          />
        </Stack>
      </FormCard>
      <ExpiredUserOffers />
      <Button
        label={t('auth.signIn.signUp')}
        variant="text"
        onPress={() => navigation.navigate('AgeGate', undefined, { pop: true })}
      />
    </Screen>
  );
};

export default SignInScreen;
