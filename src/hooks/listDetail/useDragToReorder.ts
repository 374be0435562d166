import { useEffect, useRef } from 'react';
import {
  GestureStateManager,
  usePanGesture,
  type PanGestureActiveEvent,
  type PanGestureBeginEvent,
  type PanGestureDeactivateEvent,
} from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../useServices';
import { createDragController, type DragController } from './createDragController';
import { useListView, useViewState } from './useListView';

export const DRAG_HANDLE_WIDTH = 52;
/** Below the distance at which a native scroll view starts to scroll, so that the drag wins. */
const HANDLE_ACTIVATION_DISTANCE = 4;
const LONG_PRESS_MS = 400;
const DROP_TIMING = { duration: 120 };

/**
 * Returns the gestures that drag a row, by its handle or after a long press, and the position of its
 * floating copy. They attach to the list, because a row's cell is recycled during auto-scroll.
 */
export const useDragToReorder = (
  isEnabled: boolean,
  onMove: (itemId: string, toIndex: number) => void,
) => {
  const { clock, haptics } = useServices();
  const listView = useListView();
  const { movableRange } = listView;
  const isEditing = useViewState(state => state.edit !== null);
  const touchedRowRef = useRef<DragController | null>(null);
  const controllerRef = useRef<DragController | null>(null);
  const startY = useSharedValue(0);
  const startTop = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => () => controllerRef.current?.stopTracking(), []);

  const beginTouch = (y: number) => {
    touchedRowRef.current = createDragController(listView, y);
  };

  const startDrag = () => {
    const controller = touchedRowRef.current;
    controllerRef.current = controller;
    if (controller) {
      haptics.triggerFeedback('dragStart');
      startTop.set(controller.startTop);
      controller.startTracking();
    }
  };

  const movePointer = (y: number) => controllerRef.current?.movePointer(y);

  const removeFloatingRow = () => {
    if (!controllerRef.current) {
      listView.viewState.setState({ drag: null });
    }
  };

  const endDrag = (y: number, isCancelled: boolean) => {
    const controller = controllerRef.current;
    controllerRef.current = null;
    if (!controller || isCancelled) {
      controller?.stopTracking();
      removeFloatingRow();
      return;
    }
    const { drag, dropTop } = controller.dropRow(y);
    if (drag.toIndex !== drag.fromIndex) {
      onMove(drag.itemId, drag.toIndex);
      listView.viewState.setState({ drag: { ...drag, fromIndex: drag.toIndex } });
    }
    offsetY.set(withTiming(dropTop - controller.startTop, DROP_TIMING));
    clock.setTimer(removeFloatingRow, DROP_TIMING.duration);
  };

  const onBegin = ({ y, handlerTag }: PanGestureBeginEvent) => {
    'worklet';
    startY.set(y);
    scheduleOnRN(beginTouch, y);
    const { top, bottom } = movableRange.get();
    if (y < top || y > bottom) {
      // Leaves the touch to the scroll view.
      GestureStateManager.fail(handlerTag);
    }
  };

  const onActivate = ({ y }: PanGestureActiveEvent) => {
    'worklet';
    offsetY.set(y - startY.get());
    scheduleOnRN(startDrag);
  };

  const onUpdate = ({ y }: PanGestureActiveEvent) => {
    'worklet';
    offsetY.set(y - startY.get());
    scheduleOnRN(movePointer, y);
  };

  const onDeactivate = ({ canceled }: PanGestureDeactivateEvent) => {
    'worklet';
    scheduleOnRN(endDrag, startY.get() + offsetY.get(), canceled);
  };

  const handleGesture = usePanGesture({
    enabled: isEnabled,
    maxPointers: 1,
    testID: 'drag-by-handle',
    hitSlop: { right: 0, width: DRAG_HANDLE_WIDTH },
    activeOffsetY: [-HANDLE_ACTIVATION_DISTANCE, HANDLE_ACTIVATION_DISTANCE],
    // A swipe often starts on the handle.
    failOffsetX: -2 * HANDLE_ACTIVATION_DISTANCE,
    onBegin,
    onActivate,
    onUpdate,
    onDeactivate,
  });
  const longPressGesture = usePanGesture({
    // In an editor, a long press selects text.
    enabled: isEnabled && !isEditing,
    maxPointers: 1,
    // A slow tap on a checkbox must still tick it.
    hitSlop: { left: -DRAG_HANDLE_WIDTH },
    activateAfterLongPress: LONG_PRESS_MS,
    onBegin,
    onActivate,
    onUpdate,
    onDeactivate,
  });

  return { handleGesture, longPressGesture, startTop, offsetY };
};
