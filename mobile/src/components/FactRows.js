import { useTranslation } from 'react-i18next';

import ListRow from './ListRow.js';
import RowGroup from './RowGroup.js';

/** Each of `facts` is `{ name, icon, tone }`, with a `title` and a `detail` under `<textKey>.<name>`. */
const FactRows = ({ textKey, facts }) => {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {facts.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          title={t(`${textKey}.${name}.title`)}
          detail={t(`${textKey}.${name}.detail`)}
          icon={icon}
          tone={tone}
        />
      ))}
    </RowGroup>
  );
};

export default FactRows;
