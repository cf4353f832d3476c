import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import FieldError from '../../../components/FieldError.js';
import Row from '../../../components/Row.js';
import SelectionMark from '../../../components/SelectionMark.js';
import Stack from '../../../components/Stack.js';
import Touchable from '../../../components/Touchable.js';
import LegalLinks from '../../legal/components/LegalLinks.js';

const AgreementField = ({ isChecked, errorCode, onChange }) => {
  const { t } = useTranslation();
  const label = t('auth.signUp.agreement');

  return (
    <Stack gap="tiny">
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
      >
        <Row>
          <SelectionMark isChecked={isChecked} tone={errorCode ? 'danger' : 'primary'} />
          <AppText variant="detail">{label}</AppText>
        </Row>
      </Touchable>
      <FieldError errorCode={errorCode} />
      <LegalLinks />
    </Stack>
  );
};

export default AgreementField;
