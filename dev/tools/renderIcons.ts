// Renders assets/icon/*.svg into the icons and launch logos of both native projects.
import {readFileSync} from 'node:fs';
import {launchChromium} from '../browser/launchChromium';

interface IconImage {
  path: string;
  sizePx: number;
  layers: ('background' | 'foreground')[];
  /** The centered part of the 108-unit artwork that fills the image. */
  visibleUnits: number;
  /** The diameter of a circular mask, in artwork units. */
  circleUnits?: number;
  isMonochrome?: boolean;
}

const ARTWORK_UNITS = 108;
/** The part of an adaptive icon that an Android launcher shows. */
const LAUNCHER_UNITS = 72;
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Downrange/Images.xcassets';

const BOTH_LAYERS: IconImage['layers'] = ['background', 'foreground'];
const ROUND_ICON = {
  layers: BOTH_LAYERS,
  visibleUnits: LAUNCHER_UNITS,
  circleUnits: LAUNCHER_UNITS,
};

const getAndroidImages = (density: string, scale: number): IconImage[] => {
  const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawables = `${ANDROID_RESOURCES}/drawable-${density}`;
  const adaptiveLayer = {
    sizePx: ARTWORK_UNITS * scale,
    visibleUnits: ARTWORK_UNITS,
  };
  return [
    {...ROUND_ICON, path: `${mipmaps}/ic_launcher.png`, sizePx: 48 * scale},
    {
      ...adaptiveLayer,
      path: `${mipmaps}/ic_launcher_background.png`,
      layers: ['background'],
    },
    {
      ...adaptiveLayer,
      path: `${mipmaps}/ic_launcher_foreground.png`,
      layers: ['foreground'],
    },
    {
      ...adaptiveLayer,
      path: `${mipmaps}/ic_launcher_monochrome.png`,
      layers: ['foreground'],
      isMonochrome: true,
    },
    {
      path: `${drawables}/ic_notification.png`,
      sizePx: 24 * scale,
      layers: ['foreground'],
      visibleUnits: 54,
      isMonochrome: true,
    },
    // The system draws it at 288 dp, which makes the circle 160 dp, as on iOS.
    {
      ...ROUND_ICON,
      path: `${drawables}/launch_logo.png`,
      sizePx: 288 * scale,
      visibleUnits: (LAUNCHER_UNITS * 288) / 160,
    },
  ];
};

const IMAGES: IconImage[] = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    getAndroidImages(density, scale),
  ),
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
    layers: BOTH_LAYERS,
    visibleUnits: LAUNCHER_UNITS,
  },
  ...[2, 3].map(scale => ({
    ...ROUND_ICON,
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    sizePx: 160 * scale,
  })),
];

const createHtml = (image: IconImage): string => {
  const pixelsPerUnit = image.sizePx / image.visibleUnits;
  const artworkPx = ARTWORK_UNITS * pixelsPerUnit;
  const offsetPx = (image.sizePx - artworkPx) / 2;
  const clipPath = image.circleUnits
    ? `circle(${(image.circleUnits * pixelsPerUnit) / 2}px)`
    : 'none';
  const filter = image.isMonochrome ? 'brightness(0) invert(1)' : 'none';
  const layers = image.layers.map(layer =>
    readFileSync(`assets/icon/${layer}.svg`, 'utf8'),
  );
  return `<style>svg {
    position: fixed; left: ${offsetPx}px; top: ${offsetPx}px; width: ${artworkPx}px;
    clip-path: ${clipPath}; filter: ${filter};
  }</style>${layers.join('')}`;
};

const renderIcons = async (): Promise<void> => {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({width: image.sizePx, height: image.sizePx});
      await page.setContent(createHtml(image));
      // The App Store refuses an icon with an alpha channel.
      const isOpaque =
        image.layers.includes('background') && !image.circleUnits;
      await page.screenshot({path: image.path, omitBackground: !isOpaque});
    }
  } finally {
    await browser.close();
  }
  console.log(`Rendered ${IMAGES.length} images`);
};

void renderIcons();
