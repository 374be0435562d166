import { trigger } from 'react-native-haptic-feedback';

export interface Haptics {
  triggerFeedback(kind: 'toggle' | 'dragStart'): void;
}

const FEEDBACK_TYPES = { toggle: 'impactLight', dragStart: 'impactMedium' } as const;

export const deviceHaptics: Haptics = {
  triggerFeedback: kind => trigger(FEEDBACK_TYPES[kind]),
};
