import RoutineEditorScreen from '../../screens/routines/RoutineEditorScreen.js';
import RoutinesScreen from '../../screens/routines/RoutinesScreen.js';

export const routineRoutes = [
  { name: 'Routines', component: RoutinesScreen, stages: ['active'] },
  { name: 'RoutineEditor', component: RoutineEditorScreen, stages: ['active'] },
];
