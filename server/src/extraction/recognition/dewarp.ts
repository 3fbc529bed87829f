/** Eight-bit pixels, row by row, with dark text on white. */
export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** The slope of the text lines around one point, and how clearly they show there. */
interface SlopeSample {
  slope: number;
  weight: number;
}

// Lengths are in pixels, for a page whose long edge has about 2,400.
const STRIP_WIDTH = 32;
const BAND_HEIGHT = 100;
const MAX_SHIFT = 12;
const MAX_INK_LEVEL = 190;
const MIN_CORRELATION = 0.5;
const SMOOTHING_RADIUS = 3;
/** Stands for the expectation of level lines, and prevails where there is no text. */
const PRIOR_WEIGHT = 0.01;
/** A page whose lines stray less than this from level is left as it is. */
const MIN_DISPLACEMENT = 6;

/** Returns, for each vertical strip, the number of ink pixels in each row. */
function measureInkProfiles({ pixels, width, height }: GreyImage): Float32Array[] {
  return Array.from({ length: Math.floor(width / STRIP_WIDTH) }, (_, stripIndex) =>
    new Float32Array(height).map((_inkCount, y) => {
      const start = y * width + stripIndex * STRIP_WIDTH;
      let inkCount = 0;
      for (let index = start; index < start + STRIP_WIDTH; index += 1) {
        if ((pixels[index] ?? 255) < MAX_INK_LEVEL) inkCount += 1;
      }
      return inkCount;
    }),
  );
}

/** Returns the Pearson correlation of two profiles of equal length, or 0 if one is constant. */
function correlateProfiles(first: Float32Array, second: Float32Array): number {
  let [sumA, sumB, sumAA, sumBB, sumAB] = [0, 0, 0, 0, 0];
  for (let index = 0; index < first.length; index += 1) {
    const a = first[index] ?? 0;
    const b = second[index] ?? 0;
    sumA += a;
    sumB += b;
    sumAA += a * a;
    sumBB += b * b;
    sumAB += a * b;
  }
  const count = first.length;
  const spread = Math.sqrt((count * sumAA - sumA ** 2) * (count * sumBB - sumB ** 2));
  return spread > 0 ? (count * sumAB - sumA * sumB) / spread : 0;
}

/** Finds the vertical shift at which the lines of one strip best continue in the next. */
function measureSlope(left: Float32Array, right: Float32Array, centerY: number): SlopeSample {
  const top = Math.max(MAX_SHIFT, centerY - BAND_HEIGHT);
  const bottom = Math.min(left.length - MAX_SHIFT, centerY + BAND_HEIGHT);
  const scores = Array.from({ length: 2 * MAX_SHIFT + 1 }, (_, index) => {
    const shift = index - MAX_SHIFT;
    return correlateProfiles(
      left.subarray(top, bottom),
      right.subarray(top + shift, bottom + shift),
    );
  });
  const peak = Math.max(...scores);
  const peakIndex = scores.indexOf(peak);
  const [before, after] = [scores[peakIndex - 1], scores[peakIndex + 1]];
  if (peak < MIN_CORRELATION || before === undefined || after === undefined) {
    return { slope: 0, weight: 0 };
  }
  // The vertex of the parabola through the peak and its neighbours gives a fraction of a pixel.
  const fraction = (after - before) / (2 * (2 * peak - before - after));
  return { slope: (peakIndex - MAX_SHIFT + fraction) / STRIP_WIDTH, weight: peak ** 4 };
}

/** Replaces each sample by a Gaussian-weighted mean of the samples around it. */
function smoothSlopes(samples: SlopeSample[][]): number[][] {
  const offsets = Array.from({ length: 2 * SMOOTHING_RADIUS + 1 }, (_, i) => i - SMOOTHING_RADIUS);
  return samples.map((strip, stripIndex) =>
    strip.map((_, bandIndex) => {
      let [slopeTotal, weightTotal] = [0, PRIOR_WEIGHT];
      for (const dx of offsets) {
        for (const dy of offsets) {
          const { slope = 0, weight = 0 } = samples[stripIndex + dx]?.[bandIndex + dy] ?? {};
          const nearWeight = weight * Math.exp(-(dx ** 2 + dy ** 2) / SMOOTHING_RADIUS);
          slopeTotal += slope * nearWeight;
          weightTotal += nearWeight;
        }
      }
      return slopeTotal / weightTotal;
    }),
  );
}

/** Reads `values` at a fractional index, and repeats the end values beyond the ends. */
function interpolateValue(values: number[], position: number): number {
  const lastIndex = values.length - 1;
  const clamped = Math.min(Math.max(position, 0), lastIndex);
  const index = Math.floor(clamped);
  const lower = values[index] ?? 0;
  const upper = values[Math.min(index + 1, lastIndex)] ?? 0;
  return lower + (upper - lower) * (clamped - index);
}

/** Follows the text line through the page's centre at `centerY`, and returns its y at each strip. */
function traceLine(slopes: number[][], centerY: number): number[] {
  const centerIndex = Math.floor(slopes.length / 2);
  const getRise = (stripSlopes: number[], y: number): number =>
    interpolateValue(stripSlopes, y / BAND_HEIGHT) * STRIP_WIDTH;
  const line = [centerY];
  for (const stripSlopes of slopes.slice(centerIndex)) {
    const y = line.at(-1) ?? centerY;
    line.push(y + getRise(stripSlopes, y));
  }
  for (const stripSlopes of slopes.slice(0, centerIndex).toReversed()) {
    const y = line[0] ?? centerY;
    line.unshift(y - getRise(stripSlopes, y));
  }
  return line;
}

/** Rows beyond the page are white. Reading past the ends of `pixels` would be far slower. */
function readPixel({ pixels, width, height }: GreyImage, x: number, y: number): number {
  return y >= 0 && y < height ? (pixels[y * width + x] ?? 255) : 255;
}

function resampleRow(image: GreyImage, line: number[], rowPixels: Uint8Array): void {
  for (let x = 0; x < image.width; x += 1) {
    const sourceY = interpolateValue(line, x / STRIP_WIDTH - 0.5);
    const row = Math.floor(sourceY);
    const upper = readPixel(image, x, row);
    const lower = readPixel(image, x, row + 1);
    rowPixels[x] = upper + (lower - upper) * (sourceY - row);
  }
}

function resampleAlongLines(image: GreyImage, lines: number[][]): GreyImage {
  const pixels = new Uint8Array(image.pixels.length);
  lines.forEach((line, y) => resampleRow(image, line, pixels.subarray(y * image.width)));
  return { ...image, pixels };
}

/**
 * Levels the text lines of a tilted or curved page, such as one of an open book. Tesseract
 * otherwise joins the end of one line to another. The slope is measured between neighbouring
 * vertical strips, and each output row is then read along the line that those slopes trace.
 */
export function dewarpPage(image: GreyImage): GreyImage {
  const profiles = measureInkProfiles(image);
  const bandCount = Math.ceil(image.height / BAND_HEIGHT);
  const samples = profiles
    .slice(1)
    .map((right, index) =>
      Array.from({ length: bandCount }, (_, bandIndex) =>
        measureSlope(profiles[index] ?? right, right, bandIndex * BAND_HEIGHT),
      ),
    );
  const slopes = smoothSlopes(samples);
  const lines = Array.from({ length: image.height }, (_, y) => traceLine(slopes, y));
  const isLevel = lines.every((line) => Math.max(...line) - Math.min(...line) < MIN_DISPLACEMENT);
  return isLevel ? image : resampleAlongLines(image, lines);
}
