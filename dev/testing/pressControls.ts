import { fireEvent, screen } from '@testing-library/react-native';

import { settle } from './renderSignedIn';

/** Presses the last match, which is the one in a dialog when the screen has the same control. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  await settle(() => fireEvent.press(controls[controls.length - 1]!));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await settle(() => fireEvent.changeText(field, text));
}
