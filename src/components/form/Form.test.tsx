import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, ScrollView, View } from 'react-native';

import { ApiError } from '@/api/ApiError';
import { pickRules } from '@/domain/input';
import { useForm } from '@/hooks/useForm';

import { settle } from '../../../dev/testing/renderSignedIn';
import { renderWithSync } from '../../../dev/testing/renderWithSync';
import { DateField, FormDialog, NumberField } from '..';

const RULES = pickRules('settlement', ['amount', 'paidAt']);

function SettlementDialog({ onSubmit, onClose }: { onSubmit(): unknown; onClose(): void }) {
  const form = useForm({
    rules: RULES,
    initialValues: { amount: '100', paidAt: '2026-03-04' },
    onSubmit,
  });
  return (
    <FormDialog form={form} title="Settlement" onClose={onClose}>
      <NumberField name="amount" label="Amount" />
      <DateField name="paidAt" label="Date" />
    </FormDialog>
  );
}

async function renderDialog() {
  const handlers = { onSubmit: jest.fn(), onClose: jest.fn() };
  await renderWithSync(<SettlementDialog {...handlers} />);
  return handlers;
}

const typeText = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
const pressButton = (name: string) =>
  settle(() => fireEvent.press(screen.getByRole('button', { name })));

describe('a form', () => {
  it('submits API values, and the changed ones apart', async () => {
    const { onSubmit } = await renderDialog();
    typeText('Amount', '1 200,50');
    await pressButton('Save');
    expect(onSubmit).toHaveBeenCalledWith(
      { amount: '1200.5', paidAt: '2026-03-04' },
      { amount: '1200.5' },
    );
  });

  it('names the fault of an invalid field and submits nothing', async () => {
    const { onSubmit } = await renderDialog();
    typeText('Date', '31/02/2026');
    await pressButton('Save');
    expect(screen.getByText('Enter an existing date as DD/MM/YYYY')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('does not rewrite a date while its year is being typed', async () => {
    await renderDialog();
    typeText('Date', '01/02/20');
    expect(screen.getByLabelText('Date')).toHaveDisplayValue('01/02/20');
  });

  it('submits once for a double tap', async () => {
    const { onSubmit } = await renderDialog();
    const button = screen.getByRole('button', { name: 'Save' });
    await settle(() => [button, button].forEach((target) => fireEvent.press(target)));
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it('shows a failed save and keeps the typed text', async () => {
    const { onSubmit } = await renderDialog();
    onSubmit.mockRejectedValue(
      new ApiError({ code: 'forbidden', status: 403, message: 'refused' }),
    );
    typeText('Amount', '250');
    await pressButton('Save');
    expect(screen.getByText('Your role does not allow this action.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('250');
  });

  it('scrolls to the message of a failed save', async () => {
    const { onSubmit } = await renderDialog();
    onSubmit.mockRejectedValue(new Error('storage is full'));
    jest
      .spyOn(View.prototype, 'measureLayout')
      .mockImplementationOnce((_content, callback) => callback(0, 8, 358, 60));
    const scrollSpy = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
    await pressButton('Save');
    expect(scrollSpy).toHaveBeenCalledWith({ y: 0 });
  });

  it('asks before a dialog with typed text closes', async () => {
    const { onClose } = await renderDialog();
    typeText('Amount', '250');
    await pressButton('Cancel');
    expect(onClose).not.toHaveBeenCalled();
    await pressButton('Discard');
    await waitFor(() => expect(onClose).toHaveBeenCalled());
  });
});

describe('a dialog', () => {
  afterEach(() => jest.restoreAllMocks());

  it('is not dismissed together with its confirmation on iOS', async () => {
    const { onClose } = await renderDialog();
    jest.replaceProperty(Platform, 'OS', 'ios');
    typeText('Amount', '250');
    await pressButton('Cancel');

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Discard' })));

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
    await waitFor(() => expect(onClose).toHaveBeenCalled());
  });
});
