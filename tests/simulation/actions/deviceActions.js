import { DAY_MS, HOUR_MS } from '@stillspark/core';

const TIME_ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Asia/Tokyo', 'Pacific/Auckland'];
const CLOCK_OFFSETS_MS = [-400 * DAY_MS, -3 * DAY_MS, -HOUR_MS, 5 * DAY_MS, 400 * DAY_MS];
const FAULT_WEIGHTS = Object.entries({ kill: 2, storageError: 3, fullDisk: 1 });

export function scheduleStorageFault({ phone, random }, maxCallCount) {
  const callCount = random.getInteger(1, maxCallCount);
  phone.faults.scheduleFault(random.pickWeightedItem(FAULT_WEIGHTS), callCount);
}

/** May free the disk, and may schedule a fault for one of the next storage calls. */
export function changeStorageFaults(context) {
  const { phone, random, areFaultsEnabled } = context;
  if (!areFaultsEnabled) return;
  if (random.getBoolean(0.5)) phone.faults.clearFaults();
  if (random.getBoolean(0.3)) scheduleStorageFault(context, random.pickItem([4, 12, 12, 40]));
}

export const killApp = ({ phone }) => phone.killProcess();

export const goOffline = ({ phone }) => phone.device.network.setIsOnline(false);

export const goOnline = ({ phone }) => phone.device.network.setIsOnline(true);

export const changeTimeZone = ({ phone, random }) =>
  phone.device.clock.setTimezone(random.pickItem(TIME_ZONES));

export const setWrongClock = ({ phone, random }) =>
  phone.device.clock.setOffsetMs(random.pickItem(CLOCK_OFFSETS_MS));

/** Truncates a value of the key-value store. The awards in a damaged queue cannot be recovered. */
export function damageStoredValue({ phone, random, awardModel, logEvent }) {
  phone.killProcess();
  const keys = [...phone.storedValues.keys()].filter((key) => !key.includes('.content.steps.'));
  const key = random.pickItem(keys);
  logEvent('damagedValue', key);
  phone.storedValues.set(key, phone.storedValues.get(key).slice(0, -1));
  if (key.endsWith('.sparks')) awardModel.trackErasure();
}
