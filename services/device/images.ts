import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import { convertCropToPixels, fitSize, type CropRect, type Size } from '@/lib/crop';

/** About 250 dpi for an A4 page, the resolution that text recognition is tuned to. */
const MAX_PAGE_SIZE: Size = { width: 2900, height: 2900 };
const JPEG_QUALITY = 0.88;

export interface LocalImage extends Size {
  uri: string;
}

/** Every method writes a new upright JPEG without metadata into the cache. */
export interface Images {
  normalizeImage(uri: string): Promise<LocalImage>;
  rotateClockwise(image: LocalImage): Promise<LocalImage>;
  /** Crops the image and scales it down to the size that is uploaded. */
  renderPage(image: LocalImage, crop: CropRect): Promise<LocalImage>;
}

async function saveJpeg(context: ImageManipulatorContext): Promise<LocalImage> {
  const bitmap = await context.renderAsync();
  try {
    const { uri, width, height } = await bitmap.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    // A decoded photo takes about 50 MB, too much to leave to the garbage collector.
    bitmap.release();
    context.release();
  }
}

export const deviceImages: Images = {
  normalizeImage: (uri) => saveJpeg(ImageManipulator.manipulate(uri)),
  rotateClockwise: (image) => saveJpeg(ImageManipulator.manipulate(image.uri).rotate(90)),
  renderPage(image, crop) {
    const region = convertCropToPixels(crop, image);
    const width = Math.round(Math.min(region.width, fitSize(region, MAX_PAGE_SIZE).width));
    return saveJpeg(ImageManipulator.manipulate(image.uri).crop(region).resize({ width }));
  },
};
