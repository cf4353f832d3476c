import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import EmailForm from '../../components/EmailForm.js';
import FormCard from '../../components/FormCard.js';
import Header from '../../components/Header.js';
import Screen from '../../components/Screen.js';
import { updateEmail } from '../../store/session/profileThunks.js';
import { selectUser } from '../../store/session/sessionSlice.js';
import RecentSignInGate from './components/RecentSignInGate.js';
import { useAccountForm } from './hooks/useAccountForm.js';

const ChangeEmailScreen = () => {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const [email, setEmail] = useState(user.email);
  const form = useAccountForm({
    fieldNames: ['email'],
    updateThunk: updateEmail(email),
    successText: t('account.email.saved'),
  });

  return (
    <Screen header={<Header title={t('account.email.title')} />}>
      <RecentSignInGate form={form}>
        <FormCard title={t('account.email.heading')} description={t('account.email.description')}>
          <EmailForm
            form={form}
            submitLabel={t('common.save')}
            value={email}
            onChangeText={setEmail}
          />
        </FormCard>
      </RecentSignInGate>
    </Screen>
  );
};

export default ChangeEmailScreen;
