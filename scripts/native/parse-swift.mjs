// Finds syntax errors, not wrong names or types. Arguments: the parser's install folder, and a source folder.
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const [parserFolder, sourceFolder] = process.argv.slice(2);
const load = createRequire(path.join(parserFolder, 'package.json'));
const parser = new (load('tree-sitter'))();
parser.setLanguage(load('tree-sitter-swift'));

function faults(node) {
  if (node.type === 'ERROR' || node.isMissing) return [node];
  const inner = node.children.flatMap(faults);
  return node.hasError && inner.length === 0 ? [node] : inner;
}

const files = readdirSync(sourceFolder, { recursive: true }).filter((name) => name.endsWith('.swift'));
if (files.length === 0) throw new Error(`No Swift in ${sourceFolder}.`);
for (const name of files) {
  const found = faults(parser.parse(readFileSync(path.join(sourceFolder, name), 'utf8')).rootNode);
  for (const { startPosition, text } of found) {
    console.error(`${name}:${startPosition.row + 1}: syntax error at "${text.slice(0, 60)}"`);
    process.exitCode = 1;
  }
  if (found.length === 0) console.log(`ok: ${name}`);
}
