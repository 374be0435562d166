import { getButton, getCheckbox } from './actions';

export const POINTER_TYPES = ['mouse', 'touch'];

const STEP_COUNT = 8;
const STEP_INTERVAL_MS = 16;

const MOUSE_EVENT_TYPES = { down: 'mousePressed', move: 'mouseMoved', up: 'mouseReleased' };
const TOUCH_EVENT_TYPES = { down: 'touchStart', move: 'touchMove', up: 'touchEnd' };

/** Returns the centre of `locator` once it has stopped moving. */
export const getCenter = async locator => {
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/**
 * Presses a real mouse button or finger at `start`. Events carry explicit timestamps and are sent
 * without waiting, so a loaded machine neither changes their velocity nor makes a long press.
 */
export const pressPointer = async (page, pointerType, start) => {
  const session = await page.context().newCDPSession(page);
  let position = start;
  let timeMs = Date.now();

  const dispatchEvent = phase => {
    timeMs += STEP_INTERVAL_MS;
    const timestamp = timeMs / 1000;
    return pointerType === 'touch'
      ? session.send('Input.dispatchTouchEvent', {
          type: TOUCH_EVENT_TYPES[phase],
          touchPoints: phase === 'up' ? [] : [position],
          timestamp,
        })
      : session.send('Input.dispatchMouseEvent', {
          type: MOUSE_EVENT_TYPES[phase],
          button: 'left',
          buttons: phase === 'up' ? 0 : 1,
          clickCount: 1,
          timestamp,
          ...position,
        });
  };

  const pendingEvents = [dispatchEvent('down')];
  return {
    moveTo: async ({ x = position.x, y = position.y }) => {
      const stepX = (x - position.x) / STEP_COUNT;
      const stepY = (y - position.y) / STEP_COUNT;
      for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
        position = { x: position.x + stepX, y: position.y + stepY };
        pendingEvents.push(dispatchEvent('move'));
      }
      await Promise.all(pendingEvents);
    },
    release: () => dispatchEvent('up'),
  };
};

export const swipeItem = async (page, text, { pointerType = 'touch', distance = 200 } = {}) => {
  const start = { ...(await getCenter(getButton(page, `Edit ${text}`))), x: 280 };
  const pointer = await pressPointer(page, pointerType, start);
  await pointer.moveTo({ x: start.x - distance });
  await pointer.release();
};

export const pressDragHandle = async (page, text, pointerType = 'touch') =>
  pressPointer(page, pointerType, await getCenter(getButton(page, `Reorder ${text}`)));

export const dropRow = async (page, pointer) => {
  await pointer.release();
  await page.getByTestId('dragged-row').waitFor({ state: 'detached' });
};

/** Drags the row of `text` by its handle onto the row of `targetText`. */
export const dragItem = async (page, text, targetText, pointerType = 'touch') => {
  const { y } = await getCenter(getCheckbox(page, targetText));
  const pointer = await pressDragHandle(page, text, pointerType);
  await pointer.moveTo({ y });
  await dropRow(page, pointer);
};
