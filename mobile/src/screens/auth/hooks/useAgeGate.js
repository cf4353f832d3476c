import { listAgeGateSteps, parseBirthYear, validateEmail } from '@stillspark/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectLocalDate } from '../../../store/clockSlice.js';
import { useHelpCountry } from '../../help/hooks/useHelpCountry.js';

/** Holds the age gate's answers. After the last step, `onComplete` receives the sign-up's fields. */
export function useAgeGate(onComplete) {
  const { code: country, consentAge } = useHelpCountry().country;
  const currentYear = Number(useSelector(selectLocalDate).slice(0, 4));
  const [stepIndex, setStepIndex] = useState(0);
  const [errorCode, setErrorCode] = useState(null);
  const [answers, setAnswers] = useState({
    birthYearText: '',
    hasHadBirthday: null,
    guardianEmail: '',
  });

  const { hasHadBirthday, guardianEmail } = answers;
  const birthYear = parseBirthYear(answers.birthYearText, currentYear);
  const steps = listAgeGateSteps({ birthYear, hasHadBirthday, currentYear, consentAge });
  const step = steps[stepIndex];

  function validateStep() {
    if (birthYear === null) return 'birth_year_invalid';
    if (step === 'birthday' && hasHadBirthday === null) return 'birthday_answer_required';
    return step === 'guardianEmail' ? validateEmail(guardianEmail) : null;
  }

  function submitStep() {
    const stepErrorCode = validateStep();
    setErrorCode(stepErrorCode);
    if (stepErrorCode !== null) return;
    if (stepIndex < steps.length - 1) {
      setStepIndex(stepIndex + 1);
      return;
    }
    onComplete({
      birthYear,
      country,
      hasHadBirthday: steps.includes('birthday') ? hasHadBirthday : null,
      guardianEmail: steps.includes('guardianEmail') ? guardianEmail : null,
    });
  }

  function updateAnswers(changes) {
    setErrorCode(null);
    setAnswers({ ...answers, ...changes });
  }

  function openPreviousStep() {
    setErrorCode(null);
    setStepIndex(stepIndex - 1);
  }

  return {
    answers,
    consentAge,
    errorCode,
    step,
    stepIndex,
    stepCount: steps.length,
    updateAnswers,
    submitStep,
    openPreviousStep,
  };
}
