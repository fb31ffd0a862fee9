import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '@/package.json';
import type { Licence } from '@/types/licence';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const LICENCE_FILE_NAME = /^licen[cs]e/i;
const HORIZONTAL_RULE = /^[-=]{3,}$/gm;
const PARAGRAPH_BREAK = /\n[ \t]*\n/;

const FONT_LICENCE_FILES = {
  Inter: 'inter-license.txt',
  'JetBrains Mono': 'jetbrains-mono-license.txt',
};

/** Joins the lines of each paragraph, since text wrapped at 80 columns is ragged on a phone. */
function readLicenceText(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .replaceAll('\r', '')
    .replace(HORIZONTAL_RULE, '')
    .split(PARAGRAPH_BREAK)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
    .join('\n\n');
}

function readFontLicence(name: string, fileName: string): Licence {
  const text = readLicenceText(path.join(ROOT_DIRECTORY, 'assets/fonts', fileName));
  return { name, spdxId: 'OFL-1.1', text };
}

function readLibraryLicence(name: string): Licence {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const fileName = readdirSync(directory).find((entry) => LICENCE_FILE_NAME.test(entry));
  if (fileName === undefined) throw new Error(`Package "${name}" contains no licence file`);
  const { license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  return { name, spdxId: license, text: readLicenceText(path.join(directory, fileName)) };
}

/** Reads the licences of the bundled fonts and of the `dependencies` in package.json. */
export function collectLicences(): { fonts: Licence[]; libraries: Licence[] } {
  return {
    fonts: Object.entries(FONT_LICENCE_FILES).map(([name, file]) => readFontLicence(name, file)),
    libraries: Object.keys(packageJson.dependencies).map(readLibraryLicence),
  };
}
