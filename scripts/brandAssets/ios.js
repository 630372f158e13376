import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/shared/theme/palette';
import { buildIconSvg, buildLogoSvg, LAUNCH_LOGO_SIZE, renderPng, writeFile } from './artwork';

const CATALOG_DIRECTORY = 'ios/Daynotch/Images.xcassets';

const ICON_SLOTS = [
  { idiom: 'iphone', sizes: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', sizes: [20, 29, 40], scales: [1, 2] },
  { idiom: 'ipad', sizes: [76, 83.5], scales: [2] },
  { idiom: 'ios-marketing', sizes: [1024], scales: [1] },
].flatMap(({ idiom, sizes, scales }) =>
  sizes.flatMap(size => scales.map(scale => ({ idiom, size, scale }))),
);

const THEMES = [
  { name: 'light', palette: LIGHT_PALETTE },
  {
    name: 'dark',
    palette: DARK_PALETTE,
    appearances: [{ appearance: 'luminosity', value: 'dark' }],
  },
];

function writeContents(assetName, contents) {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeFile(`${CATALOG_DIRECTORY}/${assetName}/Contents.json`, `${json}\n`);
}

async function writeAppIcon(page) {
  const images = [];
  for (const { idiom, size, scale } of ICON_SLOTS) {
    const filename = `icon-${size * scale}.png`;
    // The App Store rejects an icon with an alpha channel.
    writeFile(
      `${CATALOG_DIRECTORY}/AppIcon.appiconset/${filename}`,
      await renderPng(page, buildIconSvg(0), size * scale, { isOpaque: true }),
    );
    images.push({ filename, idiom, scale: `${scale}x`, size: `${size}x${size}` });
  }
  writeContents('AppIcon.appiconset', { images });
}

async function writeLaunchLogo(page) {
  const images = [];
  for (const { name, palette, appearances } of THEMES) {
    for (const scale of [1, 2, 3]) {
      const filename = `${name}@${scale}x.png`;
      writeFile(
        `${CATALOG_DIRECTORY}/LaunchLogo.imageset/${filename}`,
        await renderPng(page, buildLogoSvg(palette.dose), LAUNCH_LOGO_SIZE * scale),
      );
      images.push({ appearances, filename, idiom: 'universal', scale: `${scale}x` });
    }
  }
  writeContents('LaunchLogo.imageset', { images });
}

function writeLaunchBackground() {
  const colors = THEMES.map(({ palette, appearances }) => {
    const [red, green, blue] = palette.page.match(/\w\w/g).map(hex => `0x${hex}`);
    return {
      appearances,
      color: { 'color-space': 'srgb', components: { alpha: '1.000', red, green, blue } },
      idiom: 'universal',
    };
  });
  writeContents('LaunchBackground.colorset', { colors });
}

export async function writeIosAssets(page) {
  await writeAppIcon(page);
  await writeLaunchLogo(page);
  writeLaunchBackground();
}
