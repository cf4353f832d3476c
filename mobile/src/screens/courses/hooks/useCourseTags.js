import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

/** Returns the props of each Pill that describes `course`. */
export function useCourseTags({ state, topic, premium, isAccessible, completedCount, lengthDays }) {
  const { t } = useTranslation();
  const isUnderway = state === 'active' || state === 'paused';

  return [
    state === 'completed' && {
      text: t('courses.statuses.completed'),
      tone: 'success',
      icon: Check,
    },
    state === 'paused' && { text: t('courses.statuses.paused') },
    isUnderway
      ? { text: t('courses.progress', { completedCount, lengthDays }), tone: 'primary' }
      : { text: t('courses.length', { lengthDays }) },
    { text: t(`courses.topics.${topic}`) },
    premium
      ? { text: t('courses.premium'), tone: 'spark', icon: isAccessible ? undefined : Lock }
      : { text: t('courses.free') },
  ].filter(Boolean);
}
