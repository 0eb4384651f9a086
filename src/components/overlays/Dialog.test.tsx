import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderWithSync } from '../../../dev/testing/renderWithSync';
import { Button, Dialog, TextInput } from '..';

async function renderOverKeyboard(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
  jest.mocked(useKeyboardState).mockReturnValue(true);
  await renderWithSync(
    <Dialog
      title="Invite"
      onClose={jest.fn()}
      actions={<Button label="Send" onPress={jest.fn()} />}
    >
      <TextInput label="Email" value="" onChange={jest.fn()} />
    </Dialog>,
  );
}

describe('a dialog above the keyboard', () => {
  it('keeps its buttons on a phone in portrait', async () => {
    await renderOverKeyboard(390, 844);
    expect(screen.getByRole('button', { name: 'Send' })).toBeVisible();
  });

  it('gives all its height to the fields on a phone in landscape', async () => {
    await renderOverKeyboard(844, 390);
    expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
    expect(screen.getByLabelText('Email')).toBeVisible();
  });
});
