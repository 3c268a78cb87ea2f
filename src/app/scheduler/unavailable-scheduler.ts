import type { Scheduler } from './scheduler';

/** For a phone build without the module, such as Expo Go. It says so, and never pretends to arm an alarm. */
export const unavailableScheduler: Scheduler = {
  schedule: () => Promise.reject(new Error('This build has no system-alarm module, so alarms cannot ring.')),
  cancel: async () => {},
  cancelAll: async () => {},
  inspect: async () => ({ permission: 'unavailable', armed: [], ringId: null, journal: [] }),
  acknowledge: async () => {},
  endRing: async () => {},
  requestPermission: async () => 'unavailable',
  openSettings: async () => {},
  subscribe: () => () => {},
};
