import { render, screen } from '@testing-library/react-native';
import RootErrorBoundary from '../../src/components/RootErrorBoundary';

const FailingScreen = () => {
  throw new Error('Render failure');
};

test('a render error shows a recovery screen', () => {
  // React logs the caught error, which is expected here.
  console.error.mockImplementation(() => {});
  render(
    <RootErrorBoundary>
      <FailingScreen />
    </RootErrorBoundary>,
  );
  console.error.mockClear();

  expect(screen.getByRole('button', { name: 'Back to Home' })).toBeVisible();
});
