import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';

import type { SignedInOptions } from '../../../dev/testing/createSignedInServices';
import { createSolarProject } from '../../../dev/testing/createSolarProject';
import { renderApp } from '../../../dev/testing/renderApp';
import { settle } from '../../../dev/testing/renderSignedIn';

const findPreview = (version: number) => screen.findByLabelText(`Preview of version ${version}`);
const pressButton = (name: string) =>
  settle(() => fireEvent.press(screen.getByRole('button', { name })));

async function openProposal(
  options: SignedInOptions = {},
  project = createSolarProject('proposal'),
) {
  const path = `/projects/${project.projectId}/proposal`;
  const app = await renderApp({ ...options, server: project.server, path });
  await findPreview(1);
  await settle();
  const getFileUris = () => project.server.listRecords('proposal').map(({ fileUri }) => fileUri);
  return { ...app, ...project, getFileUris };
}

test('a version is printed with its fonts inlined', async () => {
  const { services } = await openProposal();

  expect(services.pdfPrinter.printHtml).toHaveBeenCalledWith(
    expect.stringMatching(/font-family: Lato.*base64,AAAA.*<\/head><body>Version 1/),
  );
});

test('a version printed offline is uploaded on reconnection', async () => {
  const { setOnline, getFileUris } = await openProposal({ isOnline: false });
  expect(getFileUris()).toEqual([null]);

  await setOnline(true);

  await waitFor(() => expect(getFileUris()).toEqual([expect.any(String)]));
});

test('another device downloads the uploaded file instead of printing', async () => {
  const project = createSolarProject('proposal');
  const firstDevice = await openProposal({}, project);
  await waitFor(() => expect(firstDevice.getFileUris()).toEqual([expect.any(String)]));
  await settle(firstDevice.unmount);

  const { services } = await openProposal({ role: 'viewer' }, project);

  expect(services.pdfPrinter.printHtml).not.toHaveBeenCalled();
});

test('a double tap on Generate PDF makes one version', async () => {
  const { server } = await openProposal();
  const button = screen.getByRole('button', { name: 'Generate PDF' });

  await settle(() => [fireEvent.press(button), fireEvent.press(button)]);

  await findPreview(2);
  expect(server.listRecords('proposal')).toHaveLength(2);
});

test('offline, a new version waits for the server', async () => {
  const { setOnline } = await openProposal({ isOnline: false });

  await pressButton('Generate PDF');
  expect(await screen.findByText('Waiting for the server')).toBeOnTheScreen();
  await setOnline(true);

  expect(await findPreview(2)).toBeOnTheScreen();
});

test('a version is outdated once an input changes', async () => {
  const { server, projectId } = await openProposal();
  expect(screen.queryByText('Outdated')).toBeNull();

  await settle(() => server.updateRecord('simulation', projectId, { buyPrice: '0.25' }));

  expect(await screen.findByText('Outdated')).toBeOnTheScreen();
});

test('a failed print can be retried', async () => {
  const { services } = await openProposal();
  services.pdfPrinter.printHtml.mockRejectedValueOnce(new Error('No space left'));
  await pressButton('Generate PDF');
  await screen.findByText('The PDF could not be created');

  await pressButton('Retry');

  expect(await findPreview(2)).toBeOnTheScreen();
});

test('a failed upload can be retried', async () => {
  const { services, setOnline, getFileUris } = await openProposal({ isOnline: false });
  jest
    .spyOn(services.apiClient.solar, 'uploadProposalPdf')
    .mockRejectedValueOnce(new ApiError({ code: 'timeout', message: 'timeout' }));
  await setOnline(true);
  await screen.findByText(/could not be sent to the server/);

  await pressButton('Send again');

  await waitFor(() => expect(getFileUris()).toEqual([expect.any(String)]));
});

test('the file is shared under the name of the client and the version', async () => {
  const { services } = await openProposal();

  await pressButton('Share');

  expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'etude-solaire-lefevre-v1.pdf', mimeType: 'application/pdf' }),
  );
});

test('a viewer can save the file but not generate a version', async () => {
  const { services } = await openProposal({ role: 'viewer' });

  await pressButton('Save to files');

  expect(services.fileSaver.saveFile).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: 'Generate PDF' })).toBeNull();
});
