import { createPhone } from '../testing/phone';
import { FIRST_SETUP } from './setup';
import { saveTemplate } from './templates';

const TAKEN = 'Another template has that name.';

test.each([
  ["Zoë's morning", TAKEN],
  ["ZOË'S MORNING", TAKEN],
  [' zoe\u0308’s\u00a0 morning\n', TAKEN],
  [' \u200b ', 'Give the template a name.'],
  ['x'.repeat(31), 'Use at most 30 characters (now 31).'],
])('the name %j is refused with its cause', async (name, message) => {
  const phone = await createPhone().launch();
  await saveTemplate(phone.core, "Zoë's morning", FIRST_SETUP);
  expect(await saveTemplate(phone.core, name, FIRST_SETUP)).toEqual({ ok: false, message });
  expect(phone.records.templates).toMatchObject([{ name: "Zoë's morning", ...FIRST_SETUP }]);
});

test('two saves at once store one template', async () => {
  const phone = await createPhone().launch();
  await Promise.all(['Exam', 'exam'].map((name) => saveTemplate(phone.core, name, FIRST_SETUP)));
  expect(phone.records.templates).toMatchObject([{ name: 'Exam' }]);
});
