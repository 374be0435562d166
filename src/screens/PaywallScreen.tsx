import { Screen } from '../components/common';

export const PaywallScreen = () => <Screen title="Paywall">{null}</Screen>;
