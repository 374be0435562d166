import { Screen } from '../components/common';

export const PrivacyScreen = () => <Screen title="Privacy">{null}</Screen>;
