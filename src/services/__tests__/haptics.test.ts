import { trigger } from 'react-native-haptic-feedback';
import { deviceHaptics } from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['toggle', 'impactLight'],
  ['dragStart', 'impactMedium'],
])('plays %s as %s without overriding system settings', (kind, expectedType) => {
  deviceHaptics.triggerFeedback(kind);
  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
