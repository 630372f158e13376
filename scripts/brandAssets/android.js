import { DARK_PALETTE, LIGHT_PALETTE } from '../../src/shared/theme/palette';
import {
  buildIconSvg,
  LAUNCH_LOGO_SIZE,
  LOGO_DOT,
  LOGO_SIZE,
  LOGO_STROKE,
  renderPng,
  writeFile,
} from './artwork';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';
const LEGACY_ICON_SIZES = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };

function buildLogoVector(sizeDp, viewportSize, color) {
  const offset = (viewportSize - LOGO_SIZE) / 2;
  return `<vector ${NAMESPACE}
    android:width="${sizeDp}dp" android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}" android:viewportHeight="${viewportSize}">
    <group android:translateX="${offset}" android:translateY="${offset}">
        <path android:pathData="${LOGO_STROKE.data}"
            android:strokeColor="${color}" android:strokeWidth="${LOGO_STROKE.strokeWidth}" android:strokeLineCap="round" />
        <path android:pathData="${LOGO_DOT.data}" android:fillColor="${color}" />
    </group>
</vector>
`;
}

function buildColorResources(palette) {
  const colors = ['page', 'accent', 'dose'].map(
    name => `    <color name="${name}">${palette[name]}</color>\n`,
  );
  return `<resources>\n${colors.join('')}</resources>\n`;
}

export async function writeAndroidAssets(page) {
  const { headerStart, headerMiddle, headerEnd, onGradient } = LIGHT_PALETTE;
  const resources = {
    'values/colors.xml': buildColorResources(LIGHT_PALETTE),
    'values-night/colors.xml': buildColorResources(DARK_PALETTE),
    'drawable/ic_notification.xml': buildLogoVector(24, LOGO_SIZE, onGradient),
    'drawable/launch_logo.xml': buildLogoVector(LAUNCH_LOGO_SIZE, LOGO_SIZE, '@color/dose'),
    'drawable/ic_launcher_foreground.xml': buildLogoVector(108, 112, onGradient),
    'drawable/ic_launcher_background.xml': `<shape ${NAMESPACE}>
    <gradient android:angle="315" android:startColor="${headerStart}" android:centerColor="${headerMiddle}" android:endColor="${headerEnd}" />
</shape>
`,
  };
  for (const [density, size] of Object.entries(LEGACY_ICON_SIZES)) {
    resources[`mipmap-${density}/ic_launcher.png`] = await renderPng(page, buildIconSvg(16), size);
    resources[`mipmap-${density}/ic_launcher_round.png`] = await renderPng(
      page,
      buildIconSvg(38),
      size,
    );
  }
  for (const [name, content] of Object.entries(resources)) {
    writeFile(`${RESOURCE_DIRECTORY}/${name}`, content);
  }
}
