import fs from 'node:fs';
import path from 'node:path';
import { buildLogoShapes } from '../../src/shared/drawing/logo';
import logoGeometry from '../../src/shared/drawing/logoGeometry.json';
import { LIGHT_PALETTE } from '../../src/shared/theme/palette';

export const LOGO_SIZE = logoGeometry.size;
export const [LOGO_STROKE, LOGO_DOT] = buildLogoShapes({ x: 0, y: 0 }, LOGO_SIZE, 'onGradient');
export const LAUNCH_LOGO_SIZE = 96;

export function writeFile(filePath, content) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

function buildLogoPaths(color) {
  return `<path d="${LOGO_STROKE.data}" fill="none" stroke="${color}" stroke-width="${LOGO_STROKE.strokeWidth}" stroke-linecap="round"/>
    <path d="${LOGO_DOT.data}" fill="${color}"/>`;
}

export function buildLogoSvg(color) {
  return `<svg viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">${buildLogoPaths(color)}</svg>`;
}

/** `cornerRadius` is relative to a side of 76. */
export function buildIconSvg(cornerRadius) {
  const { headerStart, headerMiddle, headerEnd, onGradient } = LIGHT_PALETTE;
  return `<svg viewBox="0 0 76 76">
    <linearGradient id="gradient" x2="1" y2="1">
      <stop stop-color="${headerStart}"/><stop offset=".5" stop-color="${headerMiddle}"/><stop offset="1" stop-color="${headerEnd}"/>
    </linearGradient>
    <rect width="76" height="76" rx="${cornerRadius}" fill="url(#gradient)"/>
    <g transform="translate(14 14)">${buildLogoPaths(onGradient)}</g>
  </svg>`;
}

export async function renderPng(page, svg, sizePixels, { isOpaque = false } = {}) {
  await page.setViewportSize({ width: sizePixels, height: sizePixels });
  await page.setContent(`<style>body{margin:0}svg{display:block}</style>${svg}`);
  return page.screenshot({ omitBackground: !isOpaque });
}
