// Writes the icons, launch images and colours of both native projects from the logo and the palette.
import { writeAndroidAssets } from './brandAssets/android';
import { writeIosAssets } from './brandAssets/ios';
import { runWithChromium } from './chromium';

runWithChromium(async browser => {
  const page = await browser.newPage();
  await writeAndroidAssets(page);
  await writeIosAssets(page);
});
