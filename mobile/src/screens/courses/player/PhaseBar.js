import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText.js';
import Row from '../../../components/Row.js';
import SegmentBar from '../../../components/SegmentBar.js';
import Stack from '../../../components/Stack.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { PHASES } from './pages.js';

/** It mounts again with each page, so a screen reader hears that the page has changed. */
const PhaseBar = ({ phase }) => {
  const { t } = useTranslation();
  const phaseNumber = PHASES.indexOf(phase) + 1;
  const label = t('courses.player.phaseProgress', {
    phaseNumber,
    name: t(`courses.player.phases.${phase}`),
  });
  useAnnouncement(label);

  return (
    <Stack gap="small">
      <SegmentBar label={label} segmentCount={PHASES.length} filledCount={phaseNumber} />
      <Row aria-hidden gap="tiny">
        {PHASES.map((name) => (
          <Stack key={name} isFlexible>
            <AppText
              variant={name === phase ? 'label' : 'detail'}
              color={name === phase ? 'primary' : 'textMuted'}
              isCentered
              maxFontSizeMultiplier={1.5}
            >
              {t(`courses.player.phases.${name}`)}
            </AppText>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
};

export default PhaseBar;
