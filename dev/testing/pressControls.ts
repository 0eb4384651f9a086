import { fireEvent, screen } from '@testing-library/react-native';

import { settle } from './renderSignedIn';

/** Presses the first match. A screen's dialogs come before its footer, which can repeat a button. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const [control] = await screen.findAllByRole(role, { name });
  await settle(() => fireEvent.press(control!));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await settle(() => fireEvent.changeText(field, text));
}
