import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card.js';
import CountryPicker from '../../../components/CountryPicker.js';
import EmailField from '../../../components/EmailField.js';
import FieldError from '../../../components/FieldError.js';
import Notice from '../../../components/Notice.js';
import RadioCard from '../../../components/RadioCard.js';
import Stack from '../../../components/Stack.js';
import TextField from '../../../components/TextField.js';
import { useHelpCountry } from '../../help/hooks/useHelpCountry.js';

export const BirthYearQuestion = ({ answers, errorCode, onChange, onSubmit }) => {
  const { t } = useTranslation();

  return (
    <Card>
      <TextField
        label={t('auth.ageGate.birthYear.label')}
        placeholder={t('auth.ageGate.birthYear.placeholder')}
        value={answers.birthYearText}
        errorCode={errorCode}
        inputMode="numeric"
        // On a shared phone, autofill would offer the birth year of its owner.
        autoComplete="off"
        autoFocus
        onChangeText={(birthYearText) => onChange({ birthYearText })}
        onSubmitEditing={onSubmit}
      />
    </Card>
  );
};

/** The answer is also the country of Help resources, which applies before there is an account. */
export const CountryQuestion = () => {
  const { country, changeCountry } = useHelpCountry();

  return (
    <Card>
      <CountryPicker countryCode={country.code} onChange={changeCountry} />
    </Card>
  );
};

export const BirthdayQuestion = ({ answers, errorCode, onChange }) => {
  const { t } = useTranslation();

  return (
    <>
      <Stack role="radiogroup" aria-label={t('auth.ageGate.birthday.title')}>
        {[true, false].map((hasHadBirthday) => (
          <RadioCard
            key={hasHadBirthday}
            title={t(hasHadBirthday ? 'auth.ageGate.birthday.yes' : 'auth.ageGate.birthday.no')}
            isChecked={answers.hasHadBirthday === hasHadBirthday}
            onPress={() => onChange({ hasHadBirthday })}
          />
        ))}
      </Stack>
      <FieldError errorCode={errorCode} />
    </>
  );
};

export const GuardianEmailQuestion = ({ answers, errorCode, onChange, onSubmit }) => {
  const { t } = useTranslation();

  return (
    <Card>
      <EmailField
        label={t('auth.fields.guardianEmail')}
        value={answers.guardianEmail}
        errorCode={errorCode}
        autoComplete="off"
        returnKeyType="next"
        onChangeText={(guardianEmail) => onChange({ guardianEmail })}
        onSubmitEditing={onSubmit}
      />
      <Notice text={t('auth.ageGate.guardianEmail.privacy')} icon={Lock} />
    </Card>
  );
};
