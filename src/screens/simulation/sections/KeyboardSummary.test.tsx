import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderWithSync } from '../../../../dev/testing/renderWithSync';
import { computeReadyStudy } from '../../../../dev/testing/solarFixtures';
import { KeyboardSummary } from './KeyboardSummary';

async function renderSummary(isKeyboardVisible: boolean) {
  jest.mocked(useKeyboardState).mockReturnValue(isKeyboardVisible);
  await renderWithSync(<KeyboardSummary study={computeReadyStudy({ manualSharePct: 40 })} />);
}

test('the results stay in view while the keyboard is open', async () => {
  await renderSummary(true);

  expect(screen.getByTestId('keyboard-summary')).toHaveTextContent(/35%.*€396\.74.*22\.7 years/);
});

test('it takes no room otherwise', async () => {
  await renderSummary(false);

  expect(screen.queryByTestId('keyboard-summary')).toBeNull();
});
