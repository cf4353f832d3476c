import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import Shield from 'lucide-react-native/icons/shield';
import { StyleSheet } from 'react-native';

import SparkScene from '../../../components/artwork/SparkScene.js';
import Card from '../../../components/Card.js';
import FactRows from '../../../components/FactRows.js';

const FACTS = [
  { name: 'access', icon: Compass, tone: 'overthinking' },
  { name: 'noCharge', icon: Shield, tone: 'social' },
  { name: 'afterwards', icon: Heart, tone: 'emotions' },
];

const TrialSummary = () => (
  <>
    <Card gradient="breathingGradient" style={styles.artwork}>
      <SparkScene />
    </Card>
    <FactRows textKey="account.onboarding.trial" facts={FACTS} />
  </>
);

const styles = StyleSheet.create({ artwork: { flexGrow: 1, maxHeight: 260 } });

export default TrialSummary;
