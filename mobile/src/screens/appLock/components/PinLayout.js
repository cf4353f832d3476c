import AppText from '../../../components/AppText.js';
import Header from '../../../components/Header.js';
import Screen from '../../../components/Screen.js';
import Stack from '../../../components/Stack.js';

/** The dark screen around a PIN pad. */
const PinLayout = ({ headerTitle, leading, onLeadingPress, title, description, children }) => (
  <Screen
    gradient="breathingGradient"
    isCentered
    header={
      <Header
        variant="onDark"
        title={headerTitle}
        leading={leading}
        onLeadingPress={onLeadingPress}
      />
    }
  >
    <Stack gap="section">
      <Stack gap="small">
        <AppText role="heading" variant="title" color="onGradient" isCentered>
          {title}
        </AppText>
        {description && (
          <AppText color="onGradientSecondary" isCentered>
            {description}
          </AppText>
        )}
      </Stack>
      {children}
    </Stack>
  </Screen>
);

export default PinLayout;
