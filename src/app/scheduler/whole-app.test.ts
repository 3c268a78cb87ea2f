import { createAndroidPhone } from './testing/android-phone';
import { createIosPhone } from './testing/ios-phone';
import { describeWholeApp } from './testing/whole-app';

function createForgetfulIosPhone() {
  const phone = createIosPhone();
  phone.quirks.skipsStopIntent = true;
  return phone;
}

describe.each([
  ['Android', createAndroidPhone],
  ['iOS', createIosPhone],
  ['iOS that skips the stop intent', createForgetfulIosPhone],
])('the app on %s', (_name, createPhone) => describeWholeApp(createPhone));
