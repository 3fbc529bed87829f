import sharp, { type Sharp } from 'sharp';

import { ExtractionError } from '../extraction-error';
import { dewarpPage, type GreyImage } from './dewarp';

/** Admits the 50-megapixel mode of a phone camera. */
const MAX_PIXEL_COUNT = 52_000_000;
/** A progressive JPEG or an interlaced PNG is decoded whole, at up to 8 bytes a pixel. */
const MAX_PROGRESSIVE_PIXEL_COUNT = 16_000_000;
const LONG_EDGE_PIXELS = 2_400;
/** The background is estimated on a copy so small that no line of text survives its filter. */
const BACKGROUND_EDGE_PIXELS = 200;
const BACKGROUND_FILTER_SIZE = 9;
const MAX_DARK_BACKGROUND_LEVEL = 80;

sharp.cache(false);

function openImage(image: Uint8Array | string): Sharp {
  return sharp(image, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error' });
}

function throwUnreadable(cause: unknown): never {
  throw new ExtractionError('file_unreadable', 'The image cannot be decoded', { cause });
}

/** Rejects a damaged image, and, from its header alone, one with too many pixels. */
export async function verifyImage(filePath: string): Promise<void> {
  const header = sharp(filePath, { limitInputPixels: false });
  const { width, height, isProgressive } = await header.metadata().catch(throwUnreadable);
  const maxPixelCount = isProgressive ? MAX_PROGRESSIVE_PIXEL_COUNT : MAX_PIXEL_COUNT;
  if (width * height > maxPixelCount) {
    const message = `The image has ${width}x${height} pixels; the limit is ${maxPixelCount}`;
    throw new ExtractionError('image_too_large', message);
  }
  await openImage(filePath).resize(64, 64, { fit: 'fill' }).raw().toBuffer().catch(throwUnreadable);
}

async function readGreyImage(pipeline: Sharp): Promise<GreyImage> {
  const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function openGreyImage({ pixels, width, height }: GreyImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

function calculateMeanLevel({ pixels }: GreyImage): number {
  return pixels.reduce((total, level) => total + level, 0) / pixels.length;
}

/** Divides the page by its background, which removes shadows and the colour of the paper. */
async function flattenLighting(page: GreyImage): Promise<GreyImage> {
  const { width, height } = page;
  const thumbnail = await readGreyImage(
    openGreyImage(page).resize(BACKGROUND_EDGE_PIXELS, BACKGROUND_EDGE_PIXELS, { fit: 'fill' }),
  );
  const smallBackground = await readGreyImage(
    openGreyImage(thumbnail).median(BACKGROUND_FILTER_SIZE),
  );
  const backgroundLevel = calculateMeanLevel(smallBackground);
  const isLightOnDark =
    backgroundLevel < MAX_DARK_BACKGROUND_LEVEL && calculateMeanLevel(thumbnail) > backgroundLevel;

  const background = await readGreyImage(
    openGreyImage(smallBackground).resize(width, height, { fit: 'fill' }),
  );
  const pixels = new Uint8Array(page.pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    const level = page.pixels[index] ?? 0;
    const paperLevel = background.pixels[index] ?? 0;
    const ratio = isLightOnDark
      ? (256 - level) / (256 - paperLevel)
      : (level + 1) / (paperLevel + 1);
    pixels[index] = Math.min(1, ratio) * 255;
  }
  return { pixels, width, height };
}

/** Returns the page as an upright, evenly lit PNG with level lines of dark text. */
export async function preparePageImage(
  image: Uint8Array,
): Promise<{ png: Buffer; height: number }> {
  const page = await readGreyImage(
    openImage(image)
      .autoOrient()
      .flatten({ background: 'white' })
      .resize(LONG_EDGE_PIXELS, LONG_EDGE_PIXELS, { fit: 'inside' }),
  ).catch(throwUnreadable);
  const cleanPage = dewarpPage(await flattenLighting(page));
  const png = await openGreyImage(cleanPage)
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
  return { png, height: page.height };
}
