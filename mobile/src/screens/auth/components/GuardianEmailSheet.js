import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText.js';
import EmailForm from '../../../components/EmailForm.js';
import Sheet from '../../../components/Sheet.js';
import { useToast } from '../../../components/ToastProvider.js';
import { useFormAction } from '../../../hooks/useFormAction.js';
import { updateGuardianEmail } from '../../../store/session/profileThunks.js';

const GuardianEmailSheet = ({ currentEmail, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [guardianEmail, setGuardianEmail] = useState(currentEmail);

  const form = useFormAction(['guardianEmail'], async () => {
    await dispatch(updateGuardianEmail(guardianEmail));
    showToast({ text: t('auth.mailSent') });
    onClose();
  });

  return (
    <Sheet title={t('auth.consent.correct')} onClose={onClose}>
      <AppText color="textSecondary">{t('auth.consent.correctDescription')}</AppText>
      <EmailForm
        form={form}
        fieldName="guardianEmail"
        label={t('auth.fields.guardianEmail')}
        submitLabel={t('auth.consent.correctSubmit')}
        autoComplete="off"
        value={guardianEmail}
        onChangeText={setGuardianEmail}
      />
    </Sheet>
  );
};

export default GuardianEmailSheet;
