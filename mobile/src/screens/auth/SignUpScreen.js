import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import EmailField from '../../components/EmailField.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import FormCard from '../../components/FormCard.js';
import Header from '../../components/Header.js';
import PasswordField from '../../components/PasswordField.js';
import Screen from '../../components/Screen.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import { useFormAction } from '../../hooks/useFormAction.js';
import { signUp } from '../../store/session/authThunks.js';
import AgreementField from './components/AgreementField.js';

const FIELD_NAMES = ['email', 'password', 'hasAcceptedPrivacyNotice'];
const METHODS = ['password', 'link'];

const SignUpScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const passwordRef = useRef(null);
  const [method, setMethod] = useState('password');
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [hasAgreed, setHasAgreed] = useState(false);
  const usesPassword = method === 'password';

  const form = useFormAction(FIELD_NAMES, async () => {
    const registration = {
      ...route.params.ageAnswers,
      email,
      password: usesPassword ? password : null,
      hasAcceptedPrivacyNotice: hasAgreed,
    };
    await dispatch(signUp(registration));
    if (!usesPassword) navigation.navigate('LinkSent', { email });
  });

  return (
    <Screen header={<Header title={t('auth.signUp.title')} />}>
      <FormCard title={t('auth.signUp.heading')} description={t('auth.signUp.description')}>
        <SegmentedControl
          label={t('auth.signUp.method')}
          options={METHODS.map((value) => ({ value, label: t(`auth.signUp.methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
        <EmailField
          value={email}
          errorCode={form.getFieldErrorCode('email')}
          textContentType="username"
          returnKeyType={usesPassword ? 'next' : 'done'}
          onChangeText={setEmail}
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        {usesPassword ? (
          <PasswordField
            ref={passwordRef}
            isNew
            value={password}
            errorCode={form.getFieldErrorCode('password')}
            returnKeyType="done"
            onChangeText={setPassword}
          />
        ) : (
          <AppText variant="detail" color="textSecondary">
            {t('auth.signUp.linkHint')}
          </AppText>
        )}
        <AgreementField
          isChecked={hasAgreed}
          errorCode={hasAgreed ? null : form.getFieldErrorCode('hasAcceptedPrivacyNotice')}
          onChange={setHasAgreed}
        />
        <ErrorNotice errorCode={form.formErrorCode} />
        <Button label={t('auth.signUp.submit')} isBusy={form.isPending} onPress={form.runAction} />
      </FormCard>
      <Button
        label={t('auth.signUp.signIn')}
        variant="text"
        onPress={() => navigation.navigate('SignIn', { email })}
      />
    </Screen>
  );
};

export default SignUpScreen;
