import type { AxiosInstance } from 'axios';
import { Platform } from 'react-native';
import { EVENTS_PATH, type AnalyticsEvent, type EventBatch } from '../../contract/events';
import { APP_CONFIG } from '../constants/config';

export interface AnalyticsClient {
  sendEvents(events: AnalyticsEvent[], signal: AbortSignal): Promise<void>;
}

export const createAnalyticsClient = (apiClient: AxiosInstance): AnalyticsClient => ({
  sendEvents: async (events, signal) => {
    const batch: EventBatch = {
      platform: Platform.OS === 'android' ? 'android' : 'ios',
      appVersion: APP_CONFIG.version,
      events,
    };
    await apiClient.post(EVENTS_PATH, batch, { signal });
  },
});
