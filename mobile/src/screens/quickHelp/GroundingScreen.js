import Ear from 'lucide-react-native/icons/ear';
import Eye from 'lucide-react-native/icons/eye';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Hand from 'lucide-react-native/icons/hand';
import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button.js';
import Header from '../../components/Header.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import SegmentBar from '../../components/SegmentBar.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import SenseCard from './components/SenseCard.js';

const SENSES = [
  { name: 'see', itemCount: 5, icon: Eye, tone: 'stress' },
  { name: 'feel', itemCount: 4, icon: Hand, tone: 'confidence' },
  { name: 'hear', itemCount: 3, icon: Ear, tone: 'overthinking' },
  { name: 'smell', itemCount: 2, icon: Wind, tone: 'social' },
  { name: 'taste', itemCount: 1, icon: GlassWater, tone: 'emotions' },
];

const GroundingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [senseIndex, setSenseIndex] = useState(0);
  const isLastSense = senseIndex === SENSES.length - 1;
  const showPreviousSense = senseIndex > 0 ? () => setSenseIndex(senseIndex - 1) : null;
  useHardwareBack(showPreviousSense);

  return (
    <Screen
      gradient="practiceGradient"
      pageKey={senseIndex}
      header={<Header variant="plain" leading="close" title={t('help.grounding.title')} />}
      footer={
        <Row>
          {showPreviousSense && (
            <Button label={t('common.back')} variant="text" onPress={showPreviousSense} />
          )}
          <Button
            style={styles.nextButton}
            label={t(isLastSense ? 'common.done' : 'common.next')}
            onPress={isLastSense ? navigation.goBack : () => setSenseIndex(senseIndex + 1)}
          />
        </Row>
      }
    >
      <SegmentBar
        label={t('help.grounding.progress', { number: senseIndex + 1, total: SENSES.length })}
        segmentCount={SENSES.length}
        filledCount={senseIndex + 1}
      />
      <SenseCard sense={SENSES[senseIndex]} />
    </Screen>
  );
};

const styles = StyleSheet.create({ nextButton: { flex: 1 } });

export default GroundingScreen;
