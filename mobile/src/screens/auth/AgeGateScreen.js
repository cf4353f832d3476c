import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.js';
import QuestionScreen from '../../components/QuestionScreen.js';
import {
  BirthdayQuestion,
  BirthYearQuestion,
  CountryQuestion,
  GuardianEmailQuestion,
} from './components/AgeGateQuestions.js';
import UnderMinimumAgePage from './components/UnderMinimumAgePage.js';
import { useAgeGate } from './hooks/useAgeGate.js';

const QUESTIONS = {
  birthYear: BirthYearQuestion,
  country: CountryQuestion,
  birthday: BirthdayQuestion,
  guardianEmail: GuardianEmailQuestion,
};

const AgeGateScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const ageGate = useAgeGate((ageAnswers) => navigation.navigate('SignUp', { ageAnswers }));
  const { step, stepIndex, consentAge, openPreviousStep } = ageGate;
  if (step === 'underMinimumAge') return <UnderMinimumAgePage onBack={openPreviousStep} />;
  const Question = QUESTIONS[step];

  return (
    <QuestionScreen
      title={t(`auth.ageGate.${step}.title`)}
      description={t(`auth.ageGate.${step}.description`, { consentAge })}
      pageIndex={stepIndex}
      // The sign-up form counts as the last page.
      pageCount={ageGate.stepCount + 1}
      onPreviousPage={stepIndex > 0 ? openPreviousStep : null}
      footer={<Button label={t('common.continue')} onPress={ageGate.submitStep} />}
    >
      <Question
        answers={ageGate.answers}
        errorCode={ageGate.errorCode}
        onChange={ageGate.updateAnswers}
        onSubmit={ageGate.submitStep}
      />
    </QuestionScreen>
  );
};

export default AgeGateScreen;
