/** Renders desktop/assets from assets/logo.svg. Needs `rsvg-convert`. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COLORS } from '@/constants/theme';

import type { MenuBarIcon } from '../ipc/types';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const LOGO = readFileSync(path.join(__dirname, '../../assets/logo.svg'), 'utf8');
const ROUNDED_LOGO = '<use href="#tile"/><use href="#mark"/>';

const APP_ICON_SIZE = 1024;
/** Apple's icon grid leaves a tenth of the canvas free on each side. */
const APP_ICON_VIEW_BOX = '-12 -12 120 120';
const TEMPLATE_SIZE = 18;
const TEMPLATE_VIEW_BOX = '12 14 72 72';
const TILE_SIZE = 16;
const TILE_VIEW_BOX = '4 6 88 88';

const LIGHTHOUSE = '<use href="#lighthouse" transform="translate(-7.2 -8.5) scale(1.15)"/>';
const BEAMS = '<path d="M35 25L14 16V41L35 32ZM61 25L82 16V41L61 32Z"/>';
/** The lighthouse moves aside for a sign, which is too small to read as a badge. */
const SHIFTED_LIGHTHOUSE = `<g transform="translate(-8)">${LIGHTHOUSE}</g>`;
const EXCLAMATION_MARK =
  '<rect x="68" y="18" width="12" height="32" rx="6"/><circle cx="74" cy="62" r="6.5"/>';
const DIMMED_LIGHTHOUSE = `<g opacity=".5">${LIGHTHOUSE}</g>`;
const SLASH =
  '<path d="M22 21L74 64" stroke="currentColor" stroke-width="7" stroke-linecap="round"/>';

interface IconDesign {
  /** SVG elements without a colour of their own. */
  shape: string;
  tileColor: string;
}

const ICONS: Record<MenuBarIcon, IconDesign> = {
  idle: { shape: LIGHTHOUSE, tileColor: COLORS.light.textSecondary },
  deploying: { shape: LIGHTHOUSE + BEAMS, tileColor: COLORS.light.primaryEnd },
  failing: { shape: SHIFTED_LIGHTHOUSE + EXCLAMATION_MARK, tileColor: COLORS.light.destructive },
  outdated: { shape: DIMMED_LIGHTHOUSE + SLASH, tileColor: COLORS.light.warningFill },
};

function renderImage(name: string, size: number, viewBox: string, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">
    <defs>${LOGO}</defs>${content}
  </svg>`;
  const outputPath = path.join(ASSETS_DIRECTORY, `${name}.png`);
  execFileSync('rsvg-convert', ['--output', outputPath], { input: svg });
}

function renderMenuBarImages(name: string, size: number, viewBox: string, content: string): void {
  renderImage(`menu-bar/${name}`, size, viewBox, content);
  renderImage(`menu-bar/${name}@2x`, size * 2, viewBox, content);
}

function paintShape(shape: string, color: string): string {
  return `<g color="${color}" fill="currentColor">${shape}</g>`;
}

renderImage('icon', APP_ICON_SIZE, APP_ICON_VIEW_BOX, ROUNDED_LOGO);
for (const [name, { shape, tileColor }] of Object.entries(ICONS)) {
  const template = paintShape(shape, 'black');
  renderMenuBarImages(`${name}Template`, TEMPLATE_SIZE, TEMPLATE_VIEW_BOX, template);
  // Windows and Linux do not tint an icon, and a tile is legible on a light and on a dark bar.
  const tile = `<rect x="4" y="6" width="88" height="88" rx="20" fill="${tileColor}"/>`;
  renderMenuBarImages(
    name,
    TILE_SIZE,
    TILE_VIEW_BOX,
    tile + paintShape(shape, COLORS.light.onFill),
  );
}
