import Compass from 'lucide-react-native/icons/compass';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Wind from 'lucide-react-native/icons/wind';

/** The icon and the tone of each linked activity. */
export const ACTIVITY_STYLES = {
  journal: { icon: NotebookPen, tone: 'overthinking' },
  course: { icon: Compass, tone: 'confidence' },
  breathing: { icon: Wind, tone: 'stress' },
  custom: { icon: ListChecks, tone: 'social' },
};
