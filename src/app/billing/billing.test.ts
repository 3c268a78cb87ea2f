import { DAY } from '../../utils/time';
import { createPhone } from '../testing/phone';
import { buy, refreshEntitlement, restore } from './commands';
import { isPro } from './entitlement';
import { createLocalBilling } from './local-billing';

async function setUp() {
  const phone = await createPhone().launch();
  const script = { outcome: 'success' };
  const billing = createLocalBilling({
    now: phone.now,
    stored: () => phone.records.entitlement,
    outcome: () => script.outcome,
  });
  return { phone, script, billing, hasPro: () => isPro(phone.records.entitlement, phone.now()) };
}

test.each([
  ['monthly', 31],
  ['yearly', 365],
])('a %s purchase lasts %i days and survives a restart', async (product, days) => {
  const { phone, billing } = await setUp();
  await buy(phone.core, billing, product);
  await phone.launch();
  expect(phone.records.entitlement).toMatchObject({ pro: true, expiresAt: phone.now() + days * DAY });
  expect(await restore(phone.core, billing)).toEqual({ ok: true });
});

test.each(['cancel', 'timeout', 'failure'])(
  '%s gives a message and leaves the cache alone',
  async (outcome) => {
    const { phone, script, billing } = await setUp();
    const before = phone.records.entitlement;
    script.outcome = outcome;
    jest.useFakeTimers();
    const result = buy(phone.core, billing, 'monthly');
    await jest.advanceTimersByTimeAsync(60_000);
    jest.useRealTimers();
    expect(await result).toEqual({ ok: false, message: expect.any(String) });
    expect(phone.records.entitlement).toBe(before);
  },
);

test('the grace ends seven days after expiry', () => {
  const entitlement = { pro: true, expiresAt: 0, checkedAt: 0 };
  expect([7 * DAY, 7 * DAY + 1].map((now) => isPro(entitlement, now))).toEqual([true, false]);
});

test('past expiry, Pro lasts while the store is unreachable and lapses once it answers', async () => {
  const { phone, script, billing, hasPro } = await setUp();
  await buy(phone.core, billing, 'monthly');
  await phone.wait(32 * 24 * 60);
  script.outcome = 'failure';
  await refreshEntitlement(phone.core, billing);
  expect(hasPro()).toBe(true);
  script.outcome = 'success';
  await refreshEntitlement(phone.core, billing);
  expect(hasPro()).toBe(false);
  expect((await restore(phone.core, billing)).ok).toBe(false);
});

test('a changed setting reaches an alarm that is already armed', async () => {
  const { phone } = await setUp();
  await phone.addAlarm({});
  await phone.change('settings', { reRingMinutes: 2 });
  expect(await phone.armed()).toMatchObject([{ payload: { reRingMinutes: 2 } }]);
});

test('buying a month never shortens a year', async () => {
  const { phone, billing } = await setUp();
  await buy(phone.core, billing, 'yearly');
  await buy(phone.core, billing, 'monthly');
  expect(phone.records.entitlement.expiresAt).toBe(phone.now() + 365 * DAY);
});

test('a refresh that brings no news takes no step', async () => {
  const { phone, billing } = await setUp();
  await buy(phone.core, billing, 'monthly');
  await phone.wait(60);
  const before = phone.state;
  await refreshEntitlement(phone.core, billing);
  expect(phone.state).toBe(before);
});
