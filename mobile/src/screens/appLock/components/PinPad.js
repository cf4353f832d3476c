import { PIN_LENGTH } from '@stillspark/core';
import Delete from 'lucide-react-native/icons/delete';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useDevice } from '../../../hooks/useDevice.js';
import PinDots from './PinDots.js';
import PinKey from './PinKey.js';

const DIGIT_ROWS = ['123', '456', '789'];

/** Calls `onSubmit(pin)` after the last digit. `onUseBiometrics` adds a key for the shortcut. */
const PinPad = ({ errorText, isDisabled = false, onSubmit, onUseBiometrics }) => {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const [digits, setDigits] = useState('');
  const isTyping = digits !== '';
  useAnnouncement(!isTyping && errorText);

  function addDigit(digit) {
    const nextDigits = digits + digit;
    const isComplete = nextDigits.length === PIN_LENGTH;
    haptics.playSelection();
    setDigits(isComplete ? '' : nextDigits);
    if (isComplete) onSubmit(nextDigits);
  }

  const renderDigit = (digit) => (
    <PinKey key={digit} label={digit} isDisabled={isDisabled} onPress={() => addDigit(digit)} />
  );

  return (
    <Stack align="center">
      <PinDots digitCount={digits.length} />
      <View aria-hidden={isTyping} style={[styles.error, isTyping && styles.hidden]}>
        {errorText && (
          <AppText role="alert" variant="label" color="spark" isCentered>
            {errorText}
          </AppText>
        )}
      </View>
      {DIGIT_ROWS.map((rowDigits) => (
        <Row key={rowDigits} gap="section">
          {[...rowDigits].map(renderDigit)}
        </Row>
      ))}
      <Row gap="section">
        <PinKey
          label={t('appLock.biometrics.use')}
          icon={FingerprintPattern}
          onPress={onUseBiometrics}
        />
        {renderDigit('0')}
        <PinKey
          label={t('appLock.deleteDigit')}
          icon={Delete}
          isDisabled={!isTyping}
          onPress={() => setDigits(digits.slice(0, -1))}
        />
      </Row>
    </Stack>
  );
};

// The error keeps its space while it is absent or hidden, so that the keys do not move.
const styles = StyleSheet.create({
  error: { minHeight: 24, justifyContent: 'center' },
  hidden: { opacity: 0 },
});

export default PinPad;
