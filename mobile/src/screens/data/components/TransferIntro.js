import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/ListRow.js';
import PageTitle from '../../../components/PageTitle.js';
import RowGroup from '../../../components/RowGroup.js';

/** Each of `facts` is `{ name, icon, tone }`, with its texts under `<textKey>.facts.<name>`. */
const TransferIntro = ({ textKey, facts }) => {
  const { t } = useTranslation();

  return (
    <>
      <PageTitle title={t(`${textKey}.heading`)} description={t(`${textKey}.description`)} />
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
