import { pressButtons } from '../support/actions.js';
import { createPhone, launchApp } from '../support/app.js';

/** Opens Help resources on a fresh install with the network off, then presses `buttonNames`. */
export async function openHelp(buttonNames = [], deviceOverrides = {}) {
  const phone = await createPhone();
  Object.assign(phone.device, deviceOverrides);
  phone.device.network.setIsOnline(false);
  await launchApp(phone);
  await pressButtons('I need help right now', ...buttonNames);
  return phone;
}
