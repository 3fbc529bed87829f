/** Edges as fractions of an image's width and height, from 0 to 1. */
export interface CropRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface CropCorner {
  horizontalEdge: 'left' | 'right';
  verticalEdge: 'top' | 'bottom';
}

export const FULL_CROP: CropRect = { left: 0, top: 0, right: 1, bottom: 1 };
const MIN_CROP_FRACTION = 0.15;

function clampEdge(crop: CropRect, edge: keyof CropRect, position: number): number {
  const ranges = {
    left: [0, crop.right - MIN_CROP_FRACTION],
    top: [0, crop.bottom - MIN_CROP_FRACTION],
    right: [crop.left + MIN_CROP_FRACTION, 1],
    bottom: [crop.top + MIN_CROP_FRACTION, 1],
  } as const;
  const [minimum, maximum] = ranges[edge];
  return Math.min(Math.max(position, minimum), maximum);
}

/** Moves a corner by fractions of the image's size, keeping it inside the image. */
export function moveCropCorner(
  crop: CropRect,
  { horizontalEdge, verticalEdge }: CropCorner,
  deltaX: number,
  deltaY: number,
): CropRect {
  return {
    ...crop,
    [horizontalEdge]: clampEdge(crop, horizontalEdge, crop[horizontalEdge] + deltaX),
    [verticalEdge]: clampEdge(crop, verticalEdge, crop[verticalEdge] + deltaY),
  };
}

/** Returns the same region of an image that was rotated 90° clockwise. */
export function rotateCropClockwise({ left, top, right, bottom }: CropRect): CropRect {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}

/** Returns whole pixels that lie inside `image`. */
export function convertCropToPixels(
  crop: CropRect,
  image: Size,
): Size & { originX: number; originY: number } {
  const originX = Math.round(crop.left * image.width);
  const originY = Math.round(crop.top * image.height);
  return {
    originX,
    originY,
    width: Math.round(crop.right * image.width) - originX,
    height: Math.round(crop.bottom * image.height) - originY,
  };
}

/** Returns the largest size with the aspect ratio of `content` that fits into `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
