import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithSync } from '../../dev/testing/renderWithSync';
import { Text } from '.';
import { ErrorBoundary } from './ErrorBoundary';

describe('ErrorBoundary', () => {
  it('reports a crash and restarts on request', async () => {
    // React logs every error that a boundary catches.
    const logSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    const error = new Error('render failed');
    const onError = jest.fn();
    let isBroken = true;
    function Content() {
      if (isBroken) throw error;
      return <Text>Recovered</Text>;
    }

    await renderWithSync(
      <ErrorBoundary onError={onError}>
        <Content />
      </ErrorBoundary>,
    );
    isBroken = false;
    fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

    expect(onError).toHaveBeenCalledWith(error);
    expect(screen.getByText('Recovered')).toBeOnTheScreen();
    logSpy.mockRestore();
  });
});
