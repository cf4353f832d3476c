import { isBlank, validateReflectionText } from '@stillspark/core';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Chip from '../../../components/Chip.js';
import ChipGroup from '../../../components/ChipGroup.js';
import Stack from '../../../components/Stack.js';
import TextField from '../../../components/TextField.js';
import CaptionedTitle from '../components/CaptionedTitle.js';

const FIELD_MIN_HEIGHT = 112;

/** An example starts a new line after what is already written, so it never replaces text. */
function appendExample(text, example) {
  return isBlank(text) ? `${example} ` : `${text.trimEnd()}\n${example} `;
}

/** One question with its text field and example chips. */
const WritingCard = ({ caption, prompt, examples = [], text = '', onChange }) => {
  const { t } = useTranslation();

  return (
    <Card>
      <CaptionedTitle caption={caption} title={prompt} variant="heading" />
      <TextField
        label={prompt}
        isLabelHidden
        placeholder={t('courses.player.placeholder')}
        hint={t('courses.player.hint')}
        errorCode={validateReflectionText(text)}
        multiline
        minHeight={FIELD_MIN_HEIGHT}
        value={text}
        onChangeText={onChange}
      />
      {examples.length > 0 && (
        <Stack gap="tiny">
          <AppText variant="label" color="textSecondary">
            {t('courses.player.examples')}
          </AppText>
          <ChipGroup>
            {examples.map((example) => (
              <Chip
                key={example}
                label={example}
                icon={Plus}
                tone="primary"
                onPress={() => onChange(appendExample(text, example))}
              />
            ))}
          </ChipGroup>
        </Stack>
      )}
    </Card>
  );
};

export default WritingCard;
