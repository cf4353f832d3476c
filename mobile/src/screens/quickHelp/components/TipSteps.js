import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Row from '../../../components/Row.js';
import Stack from '../../../components/Stack.js';
import { useTheme } from '../../../theme/useTheme.js';

const TipSteps = ({ steps, tone }) => {
  const { foreground, tint } = useTheme().tones[tone];

  return (
    <Card>
      <Stack gap="large">
        {steps.map((step, index) => (
          <Row key={step} accessible align="flex-start">
            <View style={[styles.number, { backgroundColor: tint }]}>
              <AppText variant="label" maxFontSizeMultiplier={1.3} style={{ color: foreground }}>
                {index + 1}
              </AppText>
            </View>
            <AppText variant="reading">{step}</AppText>
          </Row>
        ))}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
});

export default TipSteps;
