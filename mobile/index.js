import { registerRootComponent } from 'expo';

import App from './App.js';
import { phoneDevice } from './src/device/index.js';
import { createReminderService } from './src/device/reminders.js';
import { createBillingService } from './src/services/billingService.js';
import { createServices } from './src/services/index.js';

const services = createServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  device: phoneDevice,
  billing: createBillingService(),
  reminders: createReminderService(),
});

registerRootComponent(() => <App services={services} />);
