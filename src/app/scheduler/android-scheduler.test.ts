import { createAndroidPhone } from './testing/android-phone';
import { heardAt, liveInBerlin, payloadWith, today, weekly } from './testing/examples';

liveInBerlin();

it('reports refused notifications as no permission, and rings all the same', async () => {
  const phone = createAndroidPhone();
  phone.notifications.status = 'denied';
  await phone.scheduler.schedule(weekly(6, 30), payloadWith());
  expect(await phone.scheduler.inspect()).toMatchObject({ permission: 'denied', armed: [{}] });
  await phone.advanceTo(today('06:30'));
  expect(heardAt(phone)).toEqual(['Wed 06:30']);
});

it.each(['granted', 'denied'])('asks for notifications, and passes on the answer "%s"', async (answer) => {
  const phone = createAndroidPhone();
  Object.assign(phone.notifications, { status: 'undetermined', answer });
  const listener = jest.fn();
  phone.scheduler.subscribe(listener);
  expect((await phone.scheduler.inspect()).permission).toBe('undetermined');
  expect(await phone.scheduler.requestPermission()).toBe(answer);
  expect(listener).toHaveBeenCalled();
});
