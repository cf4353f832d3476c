import AppText from './AppText.js';
import Stack from './Stack.js';

/** Each of `answers` is `{ q, a }`. */
const AnswerList = ({ answers }) => (
  <Stack gap="large">
    {answers.map((answer) => (
      <Stack key={answer.q} gap="tiny">
        <AppText variant="detail" color="textSecondary">
          {answer.q}
        </AppText>
        <AppText variant="reading" selectable>
          {answer.a}
        </AppText>
      </Stack>
    ))}
  </Stack>
);

export default AnswerList;
