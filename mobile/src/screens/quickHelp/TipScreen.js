import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import { getContentIcon } from '../../components/contentIcons.js';
import Header from '../../components/Header.js';
import IconBadge from '../../components/IconBadge.js';
import ReviewCredit from '../../components/ReviewCredit.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import { selectTips } from '../../store/content/contentSlice.js';
import AlternativeRows from './components/AlternativeRows.js';
import TipSteps from './components/TipSteps.js';

const TipScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const tip = useSelector(selectTips).find(({ id }) => id === route.params.tipId);

  const breathingButton = tip.hasBreathing && (
    <Button
      label={t('help.tip.breathe')}
      icon={Wind}
      onPress={() => navigation.navigate('Breathing')}
    />
  );

  return (
    <Screen header={<Header title={t('help.quickHelp.title')} />} footer={breathingButton}>
      <Row>
        <IconBadge icon={getContentIcon(tip.icon)} tone={tip.topic} size={48} />
        <AppText role="heading" variant="title">
          {tip.situation}
        </AppText>
      </Row>
      <AppText variant="reading" color="textSecondary">
        {tip.validation}
      </AppText>
      <TipSteps steps={tip.steps} tone={tip.topic} />
      <ReviewCredit item={tip} />
      <AlternativeRows />
    </Screen>
  );
};

export default TipScreen;
