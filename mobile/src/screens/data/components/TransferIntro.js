import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import ListRow from '../../../components/ListRow.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';
import RowGroup from '../../../components/RowGroup.js';

/** Each of `facts` is `{ name, icon, tone }`, with its texts under `<textKey>.facts.<name>`. */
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
      <RowGroup>
        {facts.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            title={t(`${textKey}.facts.${name}.title`)}
            detail={t(`${textKey}.facts.${name}.detail`)}
            icon={icon}
            tone={tone}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default TransferIntro;
