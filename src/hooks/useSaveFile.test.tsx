import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components';

import { settle } from '../../dev/testing/renderSignedIn';
import { renderWithSync } from '../../dev/testing/renderWithSync';
import { useSaveFile } from './useSaveFile';

const FILE = { name: 'lot.xml', mimeType: 'application/xml', bytes: new Uint8Array([1]) };

function SaveButton() {
  const { saveFile } = useSaveFile();
  return <Button label="Export" onPress={() => saveFile(FILE)} />;
}

const pressButton = (name: string) =>
  settle(() => fireEvent.press(screen.getByRole('button', { name })));

describe('useSaveFile', () => {
  it('offers the share sheet when the user chooses no location', async () => {
    const { services } = await renderWithSync(<SaveButton />);
    jest.spyOn(services.fileSaver, 'saveFile').mockResolvedValue('refused');
    const shareSpy = jest.spyOn(services.shareSheet, 'shareFile');
    await pressButton('Export');
    await pressButton('Share');
    expect(shareSpy).toHaveBeenCalledWith(FILE);
  });

  it('tells the user when the file cannot be written', async () => {
    const { services } = await renderWithSync(<SaveButton />);
    jest.spyOn(services.fileSaver, 'saveFile').mockRejectedValue(new Error('disk full'));
    await pressButton('Export');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});
