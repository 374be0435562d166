import { GestureStateManager, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Size } from '../../constants/theme';
import { findRowAt } from './listLayout';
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
  const { listRef, rowOrder, viewState } = useListView();
  const startY = useSharedValue(0);
  const offsetX = useSharedValue(0);

  const findSwipeableId = (y: number) => {
    const itemId = listRef.current && findRowAt(listRef.current, y)?.itemId;
    return itemId && itemId !== viewState.getState().edit?.itemId ? itemId : null;
  };

  const beginTouch = (y: number, handlerTag: number) => {
    if (findSwipeableId(y)) {
      rowOrder.setInteraction('touch', true);
    } else {
      GestureStateManager.fail(handlerTag);
    }
  };

  const endTouch = () => rowOrder.setInteraction('touch', false);

  const startSwipe = (y: number) => viewState.setState({ swipedItemId: findSwipeableId(y) });

  const endSwipe = (shouldDelete: boolean) => {
    const { swipedItemId } = viewState.getState();
    viewState.setState({ swipedItemId: null });
    if (swipedItemId && shouldDelete) {
      onDelete(swipedItemId);
    }
  };

  const gesture = usePanGesture({
    testID: 'swipe-to-delete',
    enabled: isEnabled,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: ({ y, handlerTag }) => {
      startY.set(y);
      scheduleOnRN(beginTouch, y, handlerTag);
    },
    onActivate: () => {
      // Interrupts the release of an earlier swipe, whose callback then completes that swipe.
      offsetX.set(0);
      scheduleOnRN(startSwipe, startY.get());
    },
    onUpdate: ({ translationX }) => {
      offsetX.set(Math.min(0, translationX));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const projectedX = translationX + velocityX * FLICK_PROJECTION_SECONDS;
      const shouldDelete = !canceled && projectedX < -DELETE_DISTANCE;
      offsetX.set(
        withTiming(shouldDelete ? -Size.column : 0, RELEASE_TIMING, () =>
          scheduleOnRN(endSwipe, shouldDelete),
        ),
      );
    },
    onFinalize: () => scheduleOnRN(endTouch),
  });

  return { gesture, offsetX };
};
