import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import EmailForm from '../../components/EmailForm.js';
import FormCard from '../../components/FormCard.js';
import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';
import { useFormAction } from '../../hooks/useFormAction.js';
import { requestSignInLink } from '../../store/session/authThunks.js';

const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [email, setEmail] = useState(route.params.email);

  const form = useFormAction(['email'], async () => {
    const request = { email, isPasswordReset: true };
    await dispatch(requestSignInLink(request));
    navigation.navigate('LinkSent', request);
  });

  return (
    <Screen header={<Header title={t('auth.signIn.title')} />}>
      <FormCard
        title={t('auth.forgotPassword.heading')}
        description={t('auth.forgotPassword.description')}
      >
        <EmailForm
          form={form}
          submitLabel={t('auth.requestLink')}
          value={email}
          onChangeText={setEmail}
        />
      </FormCard>
    </Screen>
  );
};

export default ForgotPasswordScreen;
