/** The production entry point, with the real device modules. */
import { render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { findSignInScreen } from './support/accountSteps';

it('renders Sign in without reporting an error', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.fbo.example';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  // Without Firebase files, the crash reporter writes to the console.
  const logError = jest.spyOn(console, 'error');

  jest.requireActual('../index');
  const [appKey, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(appKey).toBe('main');
  expect(await findSignInScreen()).toBeOnTheScreen();
  expect(logError).not.toHaveBeenCalled();
});
