// The one place where the application meets the device.
import { randomUUID } from 'expo-crypto';

import { deviceStore } from '../database/device-store';
import { createCore } from './core';
import { createSystemScheduler } from './scheduler/system-scheduler';

export const core = createCore({
  storage: deviceStore,
  scheduler: createSystemScheduler(),
  now: () => Date.now(),
  newId: randomUUID,
});
