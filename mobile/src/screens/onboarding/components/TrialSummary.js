import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import SparkScene from '../../../components/artwork/SparkScene.js';
import Card from '../../../components/Card.js';
import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';

const FACTS = [
  { name: 'access', icon: Compass, tone: 'overthinking' },
  { name: 'noCharge', icon: Shield, tone: 'social' },
  { name: 'afterwards', icon: Heart, tone: 'emotions' },
];

const TrialSummary = () => {
  const { t } = useTranslation();

  return (
    <>
      <Card gradient="breathingGradient" style={styles.artwork}>
        <SparkScene />
      </Card>
      <RowGroup>
        {FACTS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            title={t(`account.onboarding.trial.${name}.title`)}
            detail={t(`account.onboarding.trial.${name}.detail`)}
            icon={icon}
            tone={tone}
          />
        ))}
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({ artwork: { flexGrow: 1, maxHeight: 260 } });

export default TrialSummary;
