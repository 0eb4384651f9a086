import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { settle } from '../../../dev/testing/renderSignedIn';
import { renderWithSync } from '../../../dev/testing/renderWithSync';
import { Select } from '..';

const OPTIONS = [
  { value: 'oil', label: 'Oil' },
  { value: 'gas', label: 'Gas' },
];

describe('a select in a window 844 points high', () => {
  it.each([
    [200, 'bottom'],
    [650, 'top'],
  ])('at %d points opens its list toward the %s', async (top, expectedPosition) => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
    jest
      .spyOn(View.prototype, 'measureInWindow')
      .mockImplementation((callback) => callback(16, top, 358, 48));
    await renderWithSync(
      <Select label="Energy" options={OPTIONS} value={null} onChange={jest.fn()} />,
    );

    await settle(() => fireEvent.press(screen.getByRole('combobox', { name: 'Energy' })));

    expect(screen.UNSAFE_getByType(Dropdown).props.dropdownPosition).toBe(expectedPosition);
  });
});
