import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import FormCard from '../../components/FormCard.js';
import Header from '../../components/Header.js';
import PasswordField from '../../components/PasswordField.js';
import Screen from '../../components/Screen.js';
import { updatePassword } from '../../store/session/profileThunks.js';
import RecentSignInGate from './components/RecentSignInGate.js';
import { useAccountForm } from './hooks/useAccountForm.js';

const ChangePasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const form = useAccountForm({
    fieldNames: ['password'],
    updateThunk: updatePassword(password),
    successText: t('account.password.saved'),
  });

  return (
    <Screen header={<Header title={t('auth.fields.password')} />}>
      <RecentSignInGate form={form}>
        <FormCard
          title={t('account.password.heading')}
          description={t('account.password.description')}
        >
          <PasswordField
            isNew
            label={t('account.password.label')}
            value={password}
            errorCode={form.getFieldErrorCode('password')}
            returnKeyType="go"
            onChangeText={setPassword}
            onSubmitEditing={form.runAction}
          />
          <ErrorNotice errorCode={form.formErrorCode} />
          <Button label={t('common.save')} isBusy={form.isPending} onPress={form.runAction} />
          {route.params?.isPasswordReset && (
            <Button label={t('common.notNow')} variant="text" onPress={navigation.goBack} />
          )}
        </FormCard>
      </RecentSignInGate>
    </Screen>
  );
};

export default ChangePasswordScreen;
