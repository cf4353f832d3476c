import ChoosePinScreen from '../../screens/appLock/ChoosePinScreen.js';
import EnableBiometricsScreen from '../../screens/appLock/EnableBiometricsScreen.js';
import LockScreen from '../../screens/appLock/LockScreen.js';
import RemoveLockScreen from '../../screens/appLock/RemoveLockScreen.js';
import ResetPinScreen from '../../screens/appLock/ResetPinScreen.js';
import BackupScreen from '../../screens/data/BackupScreen.js';
import EraseExpiredUserScreen from '../../screens/data/EraseExpiredUserScreen.js';
import ExportScreen from '../../screens/data/ExportScreen.js';
import RestoreScreen from '../../screens/data/RestoreScreen.js';

export const dataRoutes = [
  { name: 'Lock', component: LockScreen, stages: ['locked'] },
  { name: 'ResetPin', component: ResetPinScreen, stages: ['locked'] },
  {
    name: 'ChoosePin',
    component: ChoosePinScreen,
    stages: ['consentPending', 'active'],
    hasPages: true,
  },
  { name: 'EnableBiometrics', component: EnableBiometricsScreen, stages: ['active'] },
  { name: 'RemoveLock', component: RemoveLockScreen, stages: ['active'] },
  {
    name: 'Export',
    component: ExportScreen,
    stages: ['signedOut', 'consentPending', 'onboarding', 'active'],
  },
  { name: 'EraseExpiredUser', component: EraseExpiredUserScreen, stages: ['signedOut'] },
  { name: 'Backup', component: BackupScreen, stages: ['active'] },
  { name: 'Restore', component: RestoreScreen, stages: ['active'] },
];
