export interface Haptics {
  triggerFeedback(kind: 'toggle' | 'dragStart'): void;
}
