import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import FactRows from '../../../components/FactRows.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';

/** `textKey` has the texts `heading`, `description` and `facts`. */
const TransferIntro = ({ textKey, facts, statusText }) => {
  const { t } = useTranslation();

  return (
    <>
      <Card gradient="nightGradient">
        <AppText role="heading" variant="title" color="onGradient">
          {t(`${textKey}.heading`)}
        </AppText>
        <AppText color="onGradientSecondary">{t(`${textKey}.description`)}</AppText>
        {statusText && (
          <Row>
            <Pill text={statusText} icon={Clock} tone="onGradient" />
          </Row>
        )}
      </Card>
      <FactRows textKey={`${textKey}.facts`} facts={facts} />
    </>
  );
};

export default TransferIntro;
