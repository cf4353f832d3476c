import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Header from '../../components/Header.js';
import PageTitle from '../../components/PageTitle.js';
import Screen from '../../components/Screen.js';
import SectionHeading from '../../components/SectionHeading.js';
import { formatDate } from '../../locales/formatDate.js';
import { LEGAL_DOCUMENTS } from './legalDocuments.js';

const LegalScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { title, updatedOn, sections } = LEGAL_DOCUMENTS[route.params.documentId];

  return (
    <Screen header={<Header title={t('settings.about.title')} />}>
      <PageTitle
        title={title}
        description={t('settings.about.updatedOn', { date: formatDate(updatedOn, 'medium') })}
      />
      {sections.map(({ heading, paragraphs }) => (
        <Card key={heading}>
          <SectionHeading title={heading} />
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </AppText>
          ))}
        </Card>
      ))}
      <Button label={t('common.done')} variant="secondary" onPress={navigation.goBack} />
    </Screen>
  );
};

export default LegalScreen;
