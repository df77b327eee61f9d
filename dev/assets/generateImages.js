// Writes the icons and splash images to assets/images. Usage: node dev/assets/generateImages.js

const { chromium } = require('@playwright/test');
const path = require('node:path');

const { light, dark } = require('../../assets/brandColors.json');
const { findChromium } = require('../findChromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');
const WHITE = '#FFFFFF';
const BLACK = '#000000';

// A scale is the ring's outer diameter as a fraction of the image width.
const IOS_ICON_SCALE = 0.7;
// Android's safe zone is 66 dp of the 108 dp layer, a scale of 0.61.
const ADAPTIVE_ICON_SCALE = 0.46;

const IMAGES = {
  icon: {
    scale: IOS_ICON_SCALE,
    ringColor: dark.accent,
    checkColor: WHITE,
    backgroundColor: light.accent,
  },
  // iOS draws its own background behind the dark icon.
  iconDark: { scale: IOS_ICON_SCALE, ringColor: dark.accent, checkColor: WHITE },
  // iOS tints by luminance, and prebuild would fill a transparent background with white.
  iconTinted: { scale: IOS_ICON_SCALE, ringColor: WHITE, backgroundColor: BLACK },
  adaptiveIconForeground: { scale: ADAPTIVE_ICON_SCALE, ringColor: dark.accent, checkColor: WHITE },
  adaptiveIconMonochrome: { scale: ADAPTIVE_ICON_SCALE, ringColor: WHITE },
  notificationIcon: { size: 96, scale: 0.9, ringColor: WHITE },
  splash: { scale: 0.98, ringColor: light.accent },
  splashDark: { scale: 0.98, ringColor: dark.accent },
};

/** Returns the logo: a three-quarter ring, 100 units in outer diameter, around a check mark. */
function createLogoSvg({
  size = 1024,
  scale,
  ringColor,
  checkColor = ringColor,
  backgroundColor = 'transparent',
}) {
  return `
    <svg width="${size}" height="${size}" viewBox="-50 -50 100 100"
         style="background: ${backgroundColor}">
      <g transform="scale(${scale})" fill="none" stroke-width="11"
         stroke-linecap="round" stroke-linejoin="round">
        <circle r="44.5" stroke="${ringColor}" opacity="0.22" />
        <path d="M 0 -44.5 A 44.5 44.5 0 1 1 -44.5 0" stroke="${ringColor}" />
        <path d="M -18 2 L -5.5 14.5 L 18.5 -11.5" stroke="${checkColor}" />
      </g>
    </svg>`;
}

async function generateImages() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [name, options] of Object.entries(IMAGES)) {
    await page.setContent(createLogoSvg(options));
    await page
      .locator('svg')
      .screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

generateImages();
