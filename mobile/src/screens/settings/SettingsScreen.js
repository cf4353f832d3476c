import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';

import Header from '../../components/Header.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Screen from '../../components/Screen.js';
import AboutRows from './components/AboutRows.js';
import AccountRows from './components/AccountRows.js';
import AppearanceRows from './components/AppearanceRows.js';
import AppLockRows from './components/AppLockRows.js';
import DataRows from './components/DataRows.js';
import ReminderRows from './components/ReminderRows.js';
import SignOutRow from './components/SignOutRow.js';
import SubscriptionRows from './components/SubscriptionRows.js';
import ThemePicker from './components/ThemePicker.js';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen header={<Header title={t('common.settings')} />}>
      <RowGroup>
        <ListRow
          title={t('settings.help.title')}
          detail={t('settings.help.detail')}
          icon={LifeBuoy}
          tone="stress"
          onPress={() => navigation.navigate('HelpResources')}
        />
      </RowGroup>
      <AccountRows />
      <ReminderRows />
      <AppearanceRows />
      <ThemePicker />
      <AppLockRows />
      <SubscriptionRows />
      <DataRows />
      <AboutRows />
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
};

export default SettingsScreen;
