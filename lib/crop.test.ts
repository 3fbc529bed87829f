import { convertCropToPixels, FULL_CROP, moveCropCorner, rotateCropClockwise } from './crop';

const topLeft = { horizontalEdge: 'left', verticalEdge: 'top' } as const;

it('keeps a dragged corner inside the image', () => {
  expect(moveCropCorner(FULL_CROP, topLeft, -0.5, 0.25)).toEqual({
    left: 0,
    top: 0.25,
    right: 1,
    bottom: 1,
  });
});

it('stops a dragged corner before the opposite edge', () => {
  expect(moveCropCorner(FULL_CROP, topLeft, 2, 0).left).toBe(0.85);
});

it('maps the top half to the right half on rotation', () => {
  expect(rotateCropClockwise({ left: 0, top: 0, right: 1, bottom: 0.5 })).toEqual({
    left: 0.5,
    top: 0,
    right: 1,
    bottom: 1,
  });
});

it('ends a pixel region at the edge of an odd-sized image', () => {
  const region = convertCropToPixels(
    { left: 0.5, top: 0, right: 1, bottom: 1 },
    { width: 101, height: 50 },
  );

  expect(region).toEqual({ originX: 51, originY: 0, width: 50, height: 50 });
});
