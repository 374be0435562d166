import axios, { type AxiosInstance } from 'axios';
import { AI_TIMEOUT_MS } from '../../contract/ai';

/** Returns the HTTP client that all endpoint modules share. */
export const createApiClient = (origin: string): AxiosInstance =>
  axios.create({ baseURL: origin, timeout: AI_TIMEOUT_MS });
