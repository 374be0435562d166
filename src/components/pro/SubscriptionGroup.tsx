export const SubscriptionGroup = () => null;
