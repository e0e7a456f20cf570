/** Which notices screen readers announce. */
import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../src/components/ui/Notice';

beforeEach(() => jest.clearAllMocks());

it.each(['alert', 'status'])('announces a notice with the role %s', (role) => {
  render(<Notice role={role} tone="danger" icon="error" text="Not saved." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Not saved.']]);
});

it('does not announce a notice without a role', () => {
  render(<Notice tone="info" icon="info" text="Not for navigation." />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
