import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { de } from './de';
import { en } from './en';

const SOURCE_DIRECTORIES = [
  'adapters',
  'app',
  'components',
  'desktop/renderer',
  'domain',
  'hooks',
  'services',
  'utils',
];

function flattenMessages(messages, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function readPlaceholders(message: string) {
  const names = [...message.matchAll(/{{(\w+)}}/g)].map(([, name]) => name);
  // One language can spell out a count of one where the other writes the number.
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

function readSource() {
  return SOURCE_DIRECTORIES.flatMap((directory) => {
    const root = path.join(__dirname, '..', directory);
    return readdirSync(root, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file) && !file.includes('.test.'))
      .map((file) => readFileSync(path.join(root, file), 'utf8'));
  }).join('\n');
}

/** One pattern for each string literal that looks like a key. `${...}` stands for any name. */
function readKeyPatterns() {
  const source = readSource();
  const keyLiteral = new RegExp(
    `['"\`]((?:${Object.keys(en).join('|')})\\.(?:[\\w.]|\\$\\{[^}]*\\})+)['"\`]`,
    'g',
  );
  return [...source.matchAll(keyLiteral)].map(([, literal]) => {
    const pattern = literal.replace(/\$\{[^}]*\}/g, '\\w+').replaceAll('.', '\\.');
    // A key also stands for its plural forms, and with `returnObjects` for its children.
    return new RegExp(`^${pattern}(_one|_other|\\.\\w+)?$`);
  });
}

const english = new Map(flattenMessages(en));
const german = new Map(flattenMessages(de));

it('has the same keys in English and German', () => {
  expect([...german.keys()].sort()).toEqual([...english.keys()].sort());
});

it('has the same placeholders in English and German', () => {
  const mismatchedKeys = [...english.keys()].filter(
    (key) => readPlaceholders(english.get(key)).join() !== readPlaceholders(german.get(key)).join(),
  );

  expect(mismatchedKeys).toEqual([]);
});

it('has both plural forms of every plural key', () => {
  const incompleteKeys = [...english.keys()].filter(
    (key) =>
      /_(one|other)$/.test(key) &&
      !['_one', '_other'].every((form) => english.has(key.replace(/_\w+$/, form))),
  );

  expect(incompleteKeys).toEqual([]);
});

it('uses every key in the source', () => {
  const patterns = readKeyPatterns();

  const unusedKeys = [...english.keys()].filter(
    (key) => !patterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});
