import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';

const GUIDED_EXERCISES = {
  breathing: { routeName: 'Breathing', icon: Wind },
  grounding: { routeName: 'Grounding', icon: Eye },
};

/** The exercise text, with the button that opens breathing or grounding where the step uses one. */
const ExerciseCard = ({ practice: { exercise, interaction }, isHighlighted = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guidedExercise = GUIDED_EXERCISES[interaction?.type];
  const color = isHighlighted ? 'onGradient' : 'text';

  return (
    <Card gradient={isHighlighted ? 'brandGradient' : undefined}>
      <AppText role="heading" variant="heading" color={color}>
        {t(isHighlighted ? 'courses.player.exerciseNow' : 'courses.player.exercise')}
      </AppText>
      <AppText variant="reading" color={color}>
        {exercise}
      </AppText>
      {guidedExercise && (
        <Button
          label={t(`courses.player.guided.${interaction.type}`)}
          variant="secondary"
          icon={guidedExercise.icon}
          onPress={() => navigation.navigate(guidedExercise.routeName)}
        />
      )}
    </Card>
  );
};

export default ExerciseCard;
