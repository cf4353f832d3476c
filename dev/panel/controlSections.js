import { DAY_MS, HOUR_MS } from '@stillspark/core';

import { testLogins } from '../testLogins.js';
import { buildBillingSection } from './billingSection.js';

function buildLoginSection({ services, onRelaunch }) {
  async function signIn({ email, password }) {
    await services.session.startSession(await services.auth.signIn({ email, password }));
    onRelaunch();
  }

  const loginActions = testLogins.map((login) => [login.label, () => signIn(login)]);
  return {
    title: 'Test logins',
    actions: { ...Object.fromEntries(loginActions), 'Restart the app': onRelaunch },
  };
}

function buildClockSection({ services, apiControls }) {
  const { clock } = services.device;

  async function setOffsetMs(offsetMs) {
    await apiControls.setClockOffsetMs(offsetMs);
    clock.setOffsetMs(offsetMs);
  }

  return {
    title: 'Clock',
    status: clock.getNow().toLocaleString(),
    actions: {
      '+1 hour': () => setOffsetMs(clock.getOffsetMs() + HOUR_MS),
      '+1 day': () => setOffsetMs(clock.getOffsetMs() + DAY_MS),
      '+7 days': () => setOffsetMs(clock.getOffsetMs() + 7 * DAY_MS),
      'Real time': () => setOffsetMs(0),
    },
  };
}

function buildNetworkSection({ services }) {
  const { network } = services.device;
  return {
    title: 'Network',
    status: network.getIsOnline() ? 'Online' : 'Offline',
    actions: {
      'Turn on': () => network.setIsOnline(true),
      'Turn off': () => network.setIsOnline(false),
    },
  };
}

function buildNotificationSection({ services: { reminders }, onRelaunch }) {
  function setIsDenied(isDenied) {
    reminders.setIsDenied(isDenied);
    onRelaunch();
  }

  return {
    title: 'Notifications',
    actions: { Allow: () => setIsDenied(false), Deny: () => setIsDenied(true) },
  };
}

export function buildControlSections(panelProps) {
  return [
    buildLoginSection,
    buildClockSection,
    buildNetworkSection,
    buildBillingSection,
    buildNotificationSection,
  ].map((buildSection) => buildSection(panelProps));
}
