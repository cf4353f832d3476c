import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useDevice } from '../../../hooks/useDevice.js';

/** While mounted, keeps the screen on and marks each `phase` with a haptic and an announcement. */
const BreathingCues = ({ phase }) => {
  const { t } = useTranslation();
  const { haptics, useKeepAwake } = useDevice();
  useKeepAwake();
  useAnnouncement(t(`help.breathing.${phase}`));

  useEffect(() => {
    // The two effects differ, so the phases can be told apart with closed eyes.
    if (phase === 'inhale') haptics.playImpact();
    else haptics.playSelection();
  }, [haptics, phase]);

  return null;
};

export default BreathingCues;
