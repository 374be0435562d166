import { version } from '../../package.json';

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
