import { createAndroidPhone } from './testing/android-phone';
import { describeContract } from './testing/contract';
import { createIosPhone } from './testing/ios-phone';
import { createLocalPhone } from './testing/local-phone';

describe.each([
  { name: 'the local Scheduler', createPhone: createLocalPhone, runsCodeAtRingTime: true },
  { name: 'Android', createPhone: createAndroidPhone, runsCodeAtRingTime: true },
  { name: 'iOS', createPhone: createIosPhone, runsCodeAtRingTime: false },
])('$name', (platform) => describeContract(platform));
