import { MAX_FOCUS_AREAS } from '@stillspark/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import Button from '../../components/Button.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import Header from '../../components/Header.js';
import PageTitle from '../../components/PageTitle.js';
import Screen from '../../components/Screen.js';
import { updateFocusAreas } from '../../store/session/profileThunks.js';
import { selectUser } from '../../store/session/sessionSlice.js';
import FocusAreaPicker from '../onboarding/components/FocusAreaPicker.js';
import { useAccountForm } from './hooks/useAccountForm.js';

const FocusAreasScreen = () => {
  const { t } = useTranslation();
  const user = useSelector(selectUser);
  const [focusAreas, setFocusAreas] = useState(user.focusAreas);
  const form = useAccountForm({
    updateThunk: updateFocusAreas(focusAreas),
    successText: t('account.focusAreas.saved'),
  });

  const footer = (
    <>
      <ErrorNotice errorCode={form.formErrorCode} />
      <Button label={t('common.save')} isBusy={form.isPending} onPress={form.runAction} />
    </>
  );

  return (
    <Screen header={<Header title={t('account.focusAreas.title')} />} footer={footer}>
      <PageTitle
        title={t('account.onboarding.focusAreas.title')}
        description={t('account.onboarding.focusAreas.description', { maxCount: MAX_FOCUS_AREAS })}
      />
      <FocusAreaPicker focusAreas={focusAreas} onChange={setFocusAreas} />
    </Screen>
  );
};

export default FocusAreasScreen;
