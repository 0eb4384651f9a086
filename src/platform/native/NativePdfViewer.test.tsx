import { fireEvent, render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';

import { NativePdfViewer } from './NativePdfViewer';

jest.mock('react-native-pdf', () => 'Pdf');

function renderViewer(onError = jest.fn()) {
  render(<NativePdfViewer uri="file:///a.pdf" accessibilityLabel="Étude" onError={onError} />);
  return screen.UNSAFE_getByType(Pdf);
}

test('opens the given file', () => {
  expect(renderViewer().props.source).toEqual({ uri: 'file:///a.pdf' });
});

test('reports a file that cannot be opened', () => {
  const onError = jest.fn();

  fireEvent(renderViewer(onError), 'error', new Error('Load pdf failed'));

  expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
