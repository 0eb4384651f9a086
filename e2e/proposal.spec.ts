import type { Page } from '@playwright/test';

import { getFaceFrame } from '@/domain/roof/faceFrame';
import { createPresetFaces } from '@/domain/roof/presets';

import type { DevAccount } from '../dev/stack/DevAccount';
import { getVisibleText, goBack } from './pages/controls';
import { listPdfFonts, readPdfPages, readPdfWords, type PdfWord } from './pages/pdfText';
import { ProposalPage, SimulationPage } from './pages/solar';
import { createProject } from './records/projects';
import { createRoof } from './records/roofs';
import { createLoadCurveFile, createSimulation } from './records/simulations';
import { expect, openApp, setOffline, test } from './support/fixtures';

const A4_WIDTH_PT = 595;
const A4_HEIGHT_PT = 842;
const MIN_MARGIN_PT = 20;

const getSimulationPath = (projectId: string) => `/projects/${projectId}/simulation`;

async function createSimulatedProject(account: DevAccount) {
  const project = await createProject(account);
  const [face] = await createRoof(account, project.id);
  await createSimulation(account, project.id);
  return { project, face: face!, path: getSimulationPath(project.id) };
}

async function generateFirstPdf(page: Page) {
  await new SimulationPage(page).generatePdf();
  const proposal = new ProposalPage(page);
  await expect(proposal.getPreview(1)).toBeVisible();
  return proposal.savePdf();
}

async function listVersions(account: DevAccount) {
  return (await account.listRecords('proposal')).map(({ version }) => version).sort();
}

/** Word boxes include the leading, so only the middle half of their height counts. */
function isOverlapping(a: PdfWord, b: PdfWord): boolean {
  const overlapWidth = Math.min(a.xMax, b.xMax) - Math.max(a.xMin, b.xMin);
  const overlapHeight = Math.min(a.yMax, b.yMax) - Math.max(a.yMin, b.yMin);
  return overlapWidth > 1 && overlapHeight > Math.min(a.yMax - a.yMin, b.yMax - b.yMin) / 2;
}

function isInsideMargins({ xMin, yMin, xMax, yMax }: PdfWord): boolean {
  return Math.min(xMin, yMin, A4_WIDTH_PT - xMax, A4_HEIGHT_PT - yMax) >= MIN_MARGIN_PT;
}

test('the PDF holds the figures of the screen, in French and in Lato', async ({
  page,
  account,
}) => {
  const { path } = await createSimulatedProject(account);
  await openApp(page, account, path);
  const simulation = new SimulationPage(page);
  await simulation.fillInputs({ cost: '12 500,50', daytimeShare: '40' });
  await expect(simulation.getFigure('savings')).toContainText('€396.74');

  const { name, bytes } = await generateFirstPdf(page);

  const [cover, roof, energy, finance, assumptions, ...extraPages] = readPdfPages(bytes);
  expect(name).toBe('etude-solaire-dupont-v1.pdf');
  expect(cover).toContain('Dupont 12 rue Paul Bert 69003 Lyon');
  expect(roof).toContain('10 panneaux de 400 Wc, soit 4 kWc');
  expect(energy).toContain('5 123 kWh par an, dont 35 % consommés sur place');
  expect(finance).toMatch(/12 500,50 €.*31,5 ans.*396,74 €/);
  expect(assumptions).toMatch(/ne constitue pas un devis.*PVGIS © Union européenne/);
  expect(extraPages).toEqual([]);
  // A character that Lato lacks would bring in another font.
  expect(listPdfFonts(bytes)).toEqual(['Lato-Bold', 'Lato-Regular']);
});

test('a full-face zone at 20 % reads 20 % on screen and in the PDF', async ({ page, account }) => {
  const { face, path } = await createSimulatedProject(account);
  const vertices = getFaceFrame(face).outline;
  await account.createRecord('shadeZone', { roofFaceId: face.id, vertices, lossPct: 20 });
  await openApp(page, account, path);
  await expect(page.getByTestId('face-losses')).toContainText('Shade 20%');

  const { bytes } = await generateFirstPdf(page);

  expect(readPdfPages(bytes)[1]).toMatch(/Pan 1 Sud .* 10 20 % 4 099/);
});

test('markup, a long address and 12 faces print whole and apart', async ({ page, account }) => {
  const address = 'Résidence des Hauts de Montchat, bâtiment C, '.repeat(5).slice(0, 197) + 'FIN';
  const project = await createProject(account, { clientName: '<b>Durand</b>', address });
  const faces = [-18, 0, 18].flatMap((x) =>
    createPresetFaces({
      shape: 'hip',
      lengthM: 14,
      widthM: 10,
      tilt: 30,
      azimuth: x,
      center: { x, y: -Math.abs(x) / 2 },
    }),
  );
  for (const [sortIndex, face] of faces.entries()) {
    const panelCount = Math.abs(face.azimuth) < 120 ? 4 : 0;
    await account.createRecord('roofFace', {
      ...face,
      projectId: project.id,
      sortIndex,
      panelCount,
    });
  }
  await createSimulation(account, project.id);
  await openApp(page, account, getSimulationPath(project.id));

  const { bytes } = await generateFirstPdf(page);

  const [cover, roof] = readPdfPages(bytes);
  expect(cover).toContain(`<b>Durand</b> ${address}`);
  expect(roof).toMatch(/Pan 12 .* Total/);
  for (const words of readPdfWords(bytes)) {
    const hasOverlap = (word: PdfWord) => words.some((b) => b !== word && isOverlapping(word, b));
    expect(words.filter((word) => hasOverlap(word) || !isInsideMargins(word))).toEqual([]);
  }
});

test('two devices and a retried request make versions 1 and 2', async ({
  page,
  account,
  openDevice,
}) => {
  const { path } = await createSimulatedProject(account);
  await openApp(page, account, path);
  const colleaguePage = await openDevice(await account.createColleague('editor'), path);
  let pushCount = 0;
  await page.route('**/sync', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    pushCount += 1;
    const response = await route.fetch();
    // The server has applied the first push, but its answer never reaches the app.
    return route.fulfill(pushCount === 1 ? { response, status: 504, body: '' } : { response });
  });

  await Promise.all([page, colleaguePage].map((each) => new SimulationPage(each).generatePdf()));

  await expect.poll(() => pushCount).toBe(2);
  await expect(new ProposalPage(page).getVersions()).toHaveText([/Version 2/, /Version 1/]);
  expect(await listVersions(account)).toEqual([1, 2]);
});

test('a version requested offline completes on reconnection', async ({ page, account }) => {
  const { path } = await createSimulatedProject(account);
  await openApp(page, account, path);
  const simulation = new SimulationPage(page);
  const proposal = new ProposalPage(page);
  await expect(simulation.getFigure('power')).toBeVisible();

  await setOffline(page, true);
  await simulation.generatePdf();
  await expect(proposal.getVersions()).toHaveText([/New version.*Pending/]);
  await setOffline(page, false);

  await expect(proposal.getPreview(1)).toBeVisible();
});

test('the server keeps the PDF that the app printed', async ({ page, account }) => {
  const { path } = await createSimulatedProject(account);
  await openApp(page, account, path);

  const { bytes } = await generateFirstPdf(page);

  const getFileUri = async () => (await account.listRecords('proposal'))[0]?.fileUri;
  await expect.poll(getFileUri).toBeTruthy();
  const response = await account.sendRequest('GET', (await getFileUri())!);
  expect(Buffer.from(await response.arrayBuffer()).equals(bytes)).toBe(true);
});

test('a version is outdated once the roof changes', async ({ page, account }) => {
  const { face, path } = await createSimulatedProject(account);
  await openApp(page, account, path);
  await generateFirstPdf(page);
  const versions = new ProposalPage(page).getVersions();
  await expect(versions).not.toContainText('Outdated');

  await account.updateRecord('roofFace', face.id, { panelCount: 12 });

  await expect(versions).toContainText('Outdated');
});

test('overlapping Linky files count once, and feed the proposal', async ({ page, account }) => {
  const { project, path } = await createSimulatedProject(account);
  await openApp(page, account, path);

  await new SimulationPage(page).importLinkyFiles([
    createLoadCurveFile('week.csv', 7, 500),
    createLoadCurveFile('fortnight.csv', 14, 500),
  ]);
  await expect(page.getByTestId('load-curve')).toContainText(/14 days168\skWh/);
  const { bytes } = await generateFirstPdf(page);

  expect(readPdfPages(bytes)[4]).toContain('heure par heure aux relevés de votre compteur Linky');
  await goBack(page);
  await expect(getVisibleText(page, /from the Linky readings/)).toBeVisible();
  expect((await account.getRecord('simulation', project.id)).daytimeShareSource).toBe('load_curve');
});
