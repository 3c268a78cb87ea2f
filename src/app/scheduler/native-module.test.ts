// No compiler sees TypeScript, Kotlin and Swift together, so this reads the three and holds their names equal.
import fs from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import { DEFAULT_SOUND_ID } from '../sounds/catalogue';
import { CLEARANCE, FOLLOW_UP_COUNT } from './ios/plan';
import { FOLLOW_UP_GROUP } from './ios/slot';
import { CHANGE_EVENT, MODULE_NAME } from './native-module';

const read = (file) => fs.readFileSync(path.resolve(__dirname, file), 'utf8');
const kotlin = (file) =>
  read(`../../../modules/system-alarm/android/src/main/java/expo/modules/systemalarm/${file}.kt`);
const swift = (file) => read(`../../../modules/system-alarm/ios/${file}.swift`);
const captures = (source, pattern) => [...source.matchAll(pattern)].map(([, capture]) => capture);

function membersOf(file, name) {
  const { statements } = ts.createSourceFile(file, read(file), ts.ScriptTarget.Latest, true);
  return [...statements.find((node) => ts.isInterfaceDeclaration(node) && node.name.text === name).members];
}

const fieldsOf = (file, name) => membersOf(file, name).map((member) => member.name.text);

describe.each([
  {
    name: 'AndroidModule',
    source: kotlin('SystemAlarmModule'),
    types: { string: 'String', 'string[]': 'List<String>' },
  },
  {
    name: 'IosModule',
    source: swift('SystemAlarmModule'),
    types: { string: 'String', 'string[]': '[String]' },
  },
])('$name', ({ name, source, types }) => {
  it('has the same functions and parameters on both sides', () => {
    const declared = [name, 'SharedFunctions']
      .flatMap((each) => membersOf('native-module.ts', each))
      .filter((method) => method.name.text !== 'addListener')
      .map(({ name, parameters }) => [
        name.text,
        parameters.map((parameter) => `${parameter.name.text}: ${types[parameter.type.getText()]}`),
      ]);
    const defined = [...source.matchAll(/AsyncFunction(?:<\w+>)?\("(\w+)"\) \{(.*)/g)].map(
      ([, name, head]) => [name, captures(head, /(\w+: [\w<>[\]]+)/g)],
    );
    expect(Object.fromEntries(defined)).toEqual(Object.fromEntries(declared));
  });

  it('has the same module and event names', () => {
    expect(captures(source, /\bName\("(\w+)"\)/g)).toEqual([MODULE_NAME]);
    expect(captures(source, /\bEvents\((.*)\)/g)).toEqual([`"${CHANGE_EVENT}"`]);
    expect(captures(source, /sendEvent\("(\w+)"/g)).toEqual([CHANGE_EVENT]);
  });
});

describe('the Swift records', () => {
  const swiftFields = (name) =>
    captures(swift('Models').match(new RegExp(`struct ${name}: Codable \\{[^}]+`))[0], /var (\w+):/g);

  it.each(['Slot', 'Stop', 'Snapshot'])('%s has the fields of its twin', (name) => {
    expect(swiftFields(name)).toEqual(fieldsOf('ios/slot.ts', name));
  });

  it('SlotPayload has every field of a payload but stopAt', () => {
    expect([...swiftFields('SlotPayload'), 'stopAt']).toEqual(fieldsOf('scheduler.ts', 'Payload'));
  });

  it("the stop intent arms the plan's own follow-ups", () => {
    expect(swift('AlarmCenter')).toContain(`followUpGroup = "${FOLLOW_UP_GROUP}"`);
    expect(swift('AlarmCenter')).toContain(`followUpCount: Int64 = ${FOLLOW_UP_COUNT}\n`);
    expect(swift('AlarmCenter')).toContain(`clearance: Int64 = ${CLEARANCE / 1000}_000\n`);
  });
});

it('both halves fall back to the default sound', () => {
  expect(kotlin('RingPlayer')).toContain(`DEFAULT_SOUND = "${DEFAULT_SOUND_ID}"`);
  expect(swift('Sounds')).toContain(`defaultSound = "${DEFAULT_SOUND_ID}"`);
});

it("Android's ring screen uses the theme's colours", () => {
  const colours = captures(kotlin('RingScreen'), /"(#\w{6})"/g);
  expect(colours).toHaveLength(5);
  expect(captures(read('../../components/theme.ts'), /'(#\w{6})'/g)).toEqual(expect.arrayContaining(colours));
});
