import { useNavigation } from '@react-navigation/native';

import Chip from '../../../components/Chip.js';
import ChipGroup from '../../../components/ChipGroup.js';
import { LEGAL_DOCUMENTS } from '../legalDocuments.js';

const LegalLinks = () => {
  const navigation = useNavigation();

  return (
    <ChipGroup justify="center">
      {['privacyNotice', 'terms'].map((documentId) => (
        <Chip
          key={documentId}
          label={LEGAL_DOCUMENTS[documentId].title}
          onPress={() => navigation.navigate('Legal', { documentId })}
        />
      ))}
    </ChipGroup>
  );
};

export default LegalLinks;
