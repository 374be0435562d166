export const NEXT_FAULT_PATH = '/dev/ai/next';

export const FAULT_KINDS = ['quota', 'daily', 'error', 'slow', 'empty'] as const;

export type FaultKind = (typeof FAULT_KINDS)[number];
