import { noop, once } from 'es-toolkit';
import { useRef } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Size } from '../../constants/theme';
import { useServices } from '../useServices';
import { useListView } from './useListView';

export const DELETE_DISTANCE = 96;
const ACTIVATION_DISTANCE = 12;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_PROJECTION_SECONDS = 0.06;
const RELEASE_TIMING = { duration: 160 };

/**
 * Returns the gesture that deletes the row under a leftward swipe, and the row's offset. It leaves
 * rightward movement to the stack's back swipe, and vertical movement to the scroll view.
 */
export const useSwipeToDelete = (isEnabled: boolean, onDelete: (itemId: string) => void) => {
  const { clock } = useServices();
  const { layout, rowOrder, viewState } = useListView();
  const touchedItemIdRef = useRef<string | null>(null);
  const completeSwipeRef = useRef<() => void>(noop);
  const activationX = useSharedValue(0);
  const offsetX = useSharedValue(0);

  const beginTouch = (y: number) => {
    const itemId = layout.findRowAt(y)?.itemId;
    const isSwipeable = itemId && itemId !== viewState.getState().edit?.itemId;
    touchedItemIdRef.current = isSwipeable ? itemId : null;
    rowOrder.setInteraction('touch', true);
  };

  const endTouch = () => rowOrder.setInteraction('touch', false);

  const startSwipe = () => {
    // The row of an earlier swipe may still be sliding out.
    completeSwipeRef.current();
    viewState.setState({ swipedItemId: touchedItemIdRef.current });
  };

  const releaseSwipe = (shouldDelete: boolean) => {
    const { swipedItemId } = viewState.getState();
    completeSwipeRef.current = once(() => {
      viewState.setState({ swipedItemId: null });
      if (swipedItemId && shouldDelete) {
        onDelete(swipedItemId);
      }
    });
    clock.setTimer(completeSwipeRef.current, RELEASE_TIMING.duration);
  };

  const gesture = usePanGesture({
    testID: 'swipe-to-delete',
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: ({ x, y }) => {
      activationX.set(x - ACTIVATION_DISTANCE);
      scheduleOnRN(beginTouch, y);
    },
    onActivate: () => {
      offsetX.set(0);
      scheduleOnRN(startSwipe);
    },
    onUpdate: ({ x }) => {
      offsetX.set(Math.min(0, x - activationX.get()));
    },
    onDeactivate: ({ x, velocityX, canceled }) => {
      const projectedX = x + velocityX * FLICK_PROJECTION_SECONDS;
      const shouldDelete = !canceled && activationX.get() - projectedX > DELETE_DISTANCE;
      offsetX.set(withTiming(shouldDelete ? -Size.column : 0, RELEASE_TIMING));
      scheduleOnRN(releaseSwipe, shouldDelete);
    },
    onFinalize: () => scheduleOnRN(endTouch),
  });

  return { gesture, offsetX };
};
