const PAGER_SELECTOR = '[data-testid="feed-pager"]';
const PAGE_SELECTOR = '[data-testid="feed-current-page"]';
const DRAG_STEP_COUNT = 8;
const DRAG_STEP_MS = 16;
const DRAG_HEIGHT_FRACTION = 0.7;
/** A wheel event this soon after the previous one belongs to the same gesture. */
const WHEEL_GESTURE_GAP_MS = 150;
const MOUSE_POINTER_ID = 1;
const MAX_CLICK_MOVEMENT = 18;

type PagingDirection = 1 | -1;

const DIRECTIONS_BY_KEY: Record<string, PagingDirection> = { ArrowDown: 1, ArrowUp: -1 };

function findVisiblePager(): Element | undefined {
  return [...document.querySelectorAll(PAGER_SELECTOR)].find((pager) => pager.checkVisibility());
}

/** Plays the swipe that a thumb would make, so that the app needs no desktop input code. */
async function swipePager(direction: PagingDirection): Promise<void> {
  const bounds = findVisiblePager()?.getBoundingClientRect();
  if (!bounds) return;
  const clientX = bounds.left + bounds.width / 2;
  const distance = -direction * bounds.height * DRAG_HEIGHT_FRACTION;
  const startY = bounds.top + (bounds.height - distance) / 2;
  // Starting above the card's scroll view keeps overflowing text from taking the drag.
  const target = document.elementFromPoint(clientX, startY)?.closest(PAGE_SELECTOR);
  const startTime = performance.now();

  function dispatchPointerEvent(type: string, step: number): void {
    const clientY = startY + (distance * step) / DRAG_STEP_COUNT;
    const pointer = { pointerId: MOUSE_POINTER_ID, pointerType: 'mouse', buttons: 1 };
    const event = new PointerEvent(type, { ...pointer, bubbles: true, clientX, clientY });
    // With uneven frame times, the estimated release velocity can point backwards.
    Object.defineProperty(event, 'timeStamp', { value: startTime + step * DRAG_STEP_MS });
    target?.dispatchEvent(event);
  }

  dispatchPointerEvent('pointerdown', 0);
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await new Promise(requestAnimationFrame);
    dispatchPointerEvent('pointermove', step);
  }
  dispatchPointerEvent('pointerup', DRAG_STEP_COUNT);
}

/** Returns whether text under the pointer can still scroll in `direction`. */
function canScrollText(event: WheelEvent, direction: PagingDirection): boolean {
  return event.composedPath().some((element) => {
    if (!(element instanceof Element) || getComputedStyle(element).overflowY !== 'auto') {
      return false;
    }
    const { scrollTop, scrollHeight, clientHeight } = element;
    return direction === 1 ? scrollTop + clientHeight < scrollHeight - 1 : scrollTop > 0;
  });
}

/** A page follows a mouse drag, so the browser would end the drag with a click on its option. */
function suppressClickAfterDrag(): void {
  let pressY = 0;
  addEventListener('pointerdown', (event) => (pressY = event.clientY), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isOnPager = event.target instanceof Element && event.target.closest(PAGER_SELECTOR);
      const isDrag = event.detail > 0 && Math.abs(event.clientY - pressY) > MAX_CLICK_MOVEMENT;
      if (isOnPager && isDrag) event.stopPropagation();
    },
    { capture: true },
  );
}

/** Lets the mouse wheel and the arrow keys page the feed. */
export function addFeedPagingInput(): void {
  let lastWheelTime = -Infinity;
  suppressClickAfterDrag();

  addEventListener('wheel', (event) => {
    const isNewGesture = event.timeStamp - lastWheelTime > WHEEL_GESTURE_GAP_MS;
    const direction = event.deltaY > 0 ? 1 : -1;
    lastWheelTime = event.timeStamp;
    if (isNewGesture && event.deltaY !== 0 && !canScrollText(event, direction)) {
      void swipePager(direction);
    }
  });

  addEventListener('keydown', (event) => {
    const direction = DIRECTIONS_BY_KEY[event.key];
    if (direction && !event.repeat) void swipePager(direction);
  });
}
