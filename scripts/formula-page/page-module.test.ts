import { readFileSync } from 'node:fs';

import { PAGE } from '../../src/components/formula/page.generated';
import { PAGE_MODULE, pageModuleSource } from './page-module';

test('the committed page is current; if not, run `npm run formula-page`', () => {
  expect(readFileSync(PAGE_MODULE, 'utf8') === pageModuleSource()).toBe(true);
});

test('the page holds its six fonts and KaTeX’s licence, and refers to nothing outside itself', () => {
  expect(PAGE.match(/url\(.{15}/g)).toEqual(Array(6).fill('url(data:font/woff2'));
  expect(PAGE).not.toMatch(/\b(?:src|href)=/);
  expect(PAGE).toContain("default-src 'none'");
  expect(PAGE).toContain('Khan Academy and other contributors');
});
