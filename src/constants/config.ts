import { version } from '../../app.json';

interface AppConfig {
  /** Origin of the Listwren API. The release entry point accepts HTTPS only. */
  apiOrigin: string;
  /** Company named in the consent line above Generate; null shows the generic wording. */
  aiProviderName: string | null;
  version: string;
}

export const APP_CONFIG: Readonly<AppConfig> = {
  apiOrigin: 'https://api.listwren.example',
  aiProviderName: null,
  version,
};

/** Returns `origin`. Throws unless it has the form `https://host[:port]`. */
export function requireHttpsOrigin(origin: string): string {
  if (!/^https:\/\/[a-z0-9.-]+(:\d+)?$/i.test(origin)) {
    throw new Error(`apiOrigin must have the form https://host[:port], got "${origin}".`);
  }
  return origin;
}
