import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { settle } from '../../../dev/testing/renderSignedIn';

const pressButton = (name: string) =>
  settle(() => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!));

describe('the Sheet Library', () => {
  it('is closed to an editor', async () => {
    await renderApp({ role: 'editor', path: '/sheets/BAR-EN-101/A64-6' });
    expect(await screen.findByText('For admins only')).toBeOnTheScreen();
  });

  it('stores nothing when the default factors are saved unchanged', async () => {
    const { engine } = await renderApp({ path: '/sheets/BAR-EN-101/A64-6/factors' });
    await screen.findByTestId('factor-rule');
    await pressButton('Save');
    expect(engine.records.list('sheet')).toEqual([]);
  });

  it('refuses an amount whose comma could be a thousands separator', async () => {
    const { engine } = await renderApp({ path: '/sheets/BAR-TH-171/A82-5' });
    fireEvent.changeText(await screen.findByDisplayValue('90 900'), '95,000');
    await pressButton('Save');
    expect(screen.getByText(/Too many decimals/)).toBeOnTheScreen();
    expect(engine.records.list('sheet')).toEqual([]);
  });

  it('refuses dates that overlap another version, and names it', async () => {
    await renderApp({ path: '/sheets/BAR-TH-171/A82-5' });
    fireEvent.changeText(await screen.findByLabelText('Valid from'), '01/08/2026');
    expect(screen.getByText(/A78-4/)).toBeOnTheScreen();
  });
});
