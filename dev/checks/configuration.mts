import { isEqual } from 'es-toolkit';
import { PRODUCT_IDS } from '../../contract/products';
import { APP_CONFIG, requireHttpsOrigin } from '../../src/constants/config';
import { readText } from './workspace.mts';

interface StoreKitConfiguration {
  subscriptionGroups: {
    subscriptions: { productID: string; recurringSubscriptionPeriod: string }[];
  }[];
}

const XCCONFIG_PATH = 'ios/App.xcconfig';
const STOREKIT_PATH = 'dev/Listwren.storekit';

const compareValues = (name: string, actual: unknown, expected: unknown) =>
  isEqual(actual, expected)
    ? []
    : [`${name} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`];

function checkBuildSetting(name: string, expected: string) {
  const value = readText(XCCONFIG_PATH).match(new RegExp(`^${name} = (.*)$`, 'm'))?.[1];
  return compareValues(`${name} in ${XCCONFIG_PATH}`, value, expected);
}

function checkStoreKitProducts() {
  const { subscriptionGroups }: StoreKitConfiguration = JSON.parse(readText(STOREKIT_PATH));
  const groups = subscriptionGroups.map(({ subscriptions }) =>
    Object.fromEntries(
      subscriptions.map(plan => [plan.recurringSubscriptionPeriod, plan.productID]),
    ),
  );
  return compareValues(`subscriptionGroups in ${STOREKIT_PATH}`, groups, [
    { P1M: PRODUCT_IDS.monthly, P1Y: PRODUCT_IDS.annual },
  ]);
}

function checkApiOrigin() {
  try {
    requireHttpsOrigin(APP_CONFIG.apiOrigin);
    return [];
  } catch (error) {
    return [String(error)];
  }
}

/** Checks the release settings, and each copy of a setting against its source. */
export const checkConfiguration = () => [
  ...checkApiOrigin(),
  ...checkBuildSetting('ENTRY_FILE', 'index.js'),
  ...checkBuildSetting('MARKETING_VERSION', APP_CONFIG.version),
  ...checkStoreKitProducts(),
];
