import { MIN_PASSWORD_LENGTH } from '@stillspark/core';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton.js';
import TextField from './TextField.js';

/** With `isNew`, the field states the length rule and a password manager offers to generate one. */
const PasswordField = ({ isNew = false, ...fieldProps }) => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      label={t('auth.fields.password')}
      hint={isNew && t('auth.fields.passwordHint', { length: MIN_PASSWORD_LENGTH })}
      icon={Lock}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailingControl={
        <IconButton
          label={t(isVisible ? 'auth.fields.hidePassword' : 'auth.fields.showPassword')}
          icon={isVisible ? EyeOff : Eye}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
};

export default PasswordField;
