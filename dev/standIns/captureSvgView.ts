import { fromByteArray } from 'base64-js';
import type { View } from 'react-native';
import { memoizeByKey } from '../../src/shared/collections/memoizeByKey';
import { FONT_FAMILIES } from '../../src/shared/theme/typography';

// An SVG image cannot use the document's fonts, so they are embedded in it.
const loadFontFaceRule = memoizeByKey(async (family: string) => {
  const response = await fetch(new URL(`../../assets/fonts/${family}.ttf`, import.meta.url));
  const base64 = fromByteArray(new Uint8Array(await response.arrayBuffer()));
  return `@font-face{font-family:${family};src:url(data:font/ttf;base64,${base64})}`;
});

/** Rasterises the `<svg>` inside `view` at the device pixel ratio, as a base64 JPEG. */
export async function captureSvgView(view: View, jpegQuality: number): Promise<string> {
  const start = performance.now();
  const element = view as unknown as HTMLElement;
  const markup = new XMLSerializer().serializeToString(element.querySelector('svg')!);
  const usedFamilies = Object.values(FONT_FAMILIES).filter(family => markup.includes(family));
  const fontRules = await Promise.all(usedFamilies.map(loadFontFaceRule));
  const parts = [
    markup.replace(/<\/svg>$/, '<style>svg{text-rendering:geometricPrecision}'),
    ...fontRules,
    '</style></svg>',
  ];

  const image = new Image();
  image.src = URL.createObjectURL(new Blob(parts, { type: 'image/svg+xml' }));
  await image.decode().finally(() => URL.revokeObjectURL(image.src));

  const canvas = document.createElement('canvas');
  canvas.width = Math.round(element.offsetWidth * devicePixelRatio);
  canvas.height = Math.round(element.offsetHeight * devicePixelRatio);
  const context = canvas.getContext('2d')!;
  context.fillStyle = getComputedStyle(element).backgroundColor;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const [, base64] = canvas.toDataURL('image/jpeg', jpegQuality).split(',');
  // The benchmark reads these entries.
  performance.measure('capture', { start });
  return base64;
}
