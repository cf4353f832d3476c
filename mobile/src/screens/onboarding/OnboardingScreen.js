import { MAX_FOCUS_AREAS, TRIAL_DAYS, validateFocusAreas } from '@stillspark/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Button from '../../components/Button.js';
import ErrorNotice from '../../components/ErrorNotice.js';
import QuestionScreen from '../../components/QuestionScreen.js';
import Row from '../../components/Row.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { completeOnboarding } from '../../store/session/profileThunks.js';
import SignOutSheet from '../settings/components/SignOutSheet.js';
import FocusAreaPicker from './components/FocusAreaPicker.js';
import ReminderTimeCard from './components/ReminderTimeCard.js';
import TrialSummary from './components/TrialSummary.js';

const PAGES = ['focusAreas', 'reminder', 'trial'];
const DEFAULT_REMINDER_TIME = '21:00';

const OnboardingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [pageIndex, setPageIndex] = useState(0);
  const [focusAreas, setFocusAreas] = useState([]);
  const [focusErrorCode, setFocusErrorCode] = useState(null);
  const [reminderTime, setReminderTime] = useState(DEFAULT_REMINDER_TIME);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const completion = useAsyncAction(() =>
    dispatch(completeOnboarding({ focusAreas, reminderTime })),
  );
  const page = PAGES[pageIndex];

  function changeFocusAreas(nextFocusAreas) {
    setFocusAreas(nextFocusAreas);
    setFocusErrorCode(nextFocusAreas.length > 0 ? validateFocusAreas(nextFocusAreas) : null);
  }

  function openNextPage() {
    const errorCode = validateFocusAreas(focusAreas);
    setFocusErrorCode(errorCode);
    if (errorCode === null) setPageIndex(pageIndex + 1);
  }

  const isLastPage = page === 'trial';
  const footer = (
    <>
      <ErrorNotice errorCode={isLastPage ? completion.errorCode : focusErrorCode} />
      <Button
        label={t(isLastPage ? 'account.onboarding.start' : 'common.continue')}
        isBusy={completion.isPending}
        onPress={isLastPage ? completion.runAction : openNextPage}
      />
    </>
  );

  return (
    <QuestionScreen
      title={t(`account.onboarding.${page}.title`, { dayCount: TRIAL_DAYS })}
      description={t(`account.onboarding.${page}.description`, { maxCount: MAX_FOCUS_AREAS })}
      pageIndex={pageIndex}
      pageCount={PAGES.length}
      leading={pageIndex > 0 ? 'back' : 'none'}
      onPreviousPage={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : null}
      footer={footer}
    >
      {page === 'focusAreas' && (
        <>
          <FocusAreaPicker focusAreas={focusAreas} onChange={changeFocusAreas} />
          <Row justify="space-evenly" isWrapping>
            <Button
              label={t('account.signOut.title')}
              variant="text"
              onPress={() => setIsSigningOut(true)}
            />
            <Button
              label={t('account.deletion.title')}
              variant="text"
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Row>
        </>
      )}
      {page === 'reminder' && (
        <ReminderTimeCard reminderTime={reminderTime} onChange={setReminderTime} />
      )}
      {page === 'trial' && <TrialSummary />}
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </QuestionScreen>
  );
};

export default OnboardingScreen;
