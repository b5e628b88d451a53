import { render, screen } from '@testing-library/react-native';

import { createTestPlatform } from '../../../test/createTestContext';
import { pressButton } from '../../../test/pressButton';
import { Text } from '../../ui';
import { ErrorBoundary } from './ErrorBoundary';

function renderFailingChild() {
  // React reports every caught render error to console.error.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const platform = createTestPlatform();
  const error = new Error('Injected render failure');
  const Child = jest.fn().mockImplementation(() => {
    throw error;
  });
  render(
    <ErrorBoundary platform={platform}>
      <Child />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  return { platform, error, Child };
}

test('logs a render error without displaying its message', () => {
  const { platform, error } = renderFailingChild();

  expect(screen.getByRole('heading', { name: 'This screen stopped working' })).toBeOnTheScreen();
  expect(screen.queryByText(/Injected/)).toBeNull();
  expect(platform.logger.entries).toMatchObject([{ error }]);
});

test('renders its children again after a retry', async () => {
  const { Child } = renderFailingChild();
  Child.mockReturnValue(<Text>Shows</Text>);

  await pressButton('Try again');

  expect(screen.getByText('Shows')).toBeOnTheScreen();
});
