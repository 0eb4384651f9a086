import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ProjectedRoof } from '@/components/roof/RoofDrawing';

import { InMemoryServer } from '../../../dev/inMemory/InMemoryServer';
import type { SignedInOptions } from '../../../dev/testing/createSignedInServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { settle } from '../../../dev/testing/renderSignedIn';
import { createRoofFaceFields, PROJECT_FIELDS } from '../../../dev/testing/sampleFields';

// Jest has no GL context, like a device on which the renderer cannot start.
jest.mock('./scene/RoofRenderer', () => ({
  RoofRenderer: jest.fn(() => {
    throw new Error('WebGL 2 is not available');
  }),
}));

const VIEWPORT = { width: 700, height: 900 };

interface DesignerOptions extends SignedInOptions {
  postcode?: string;
  hasFace?: boolean;
}

/** Opens the designer, by default on one south face of 8 × 5 m that has 10 of its 12 panels. */
async function renderDesigner({
  postcode = '69003',
  hasFace = true,
  ...options
}: DesignerOptions = {}) {
  const server = new InMemoryServer();
  const projectId = server.createRecord('project', { ...PROJECT_FIELDS, postcode });
  const faceId = hasFace
    ? server.createRecord('roofFace', { ...createRoofFaceFields(projectId), panelCount: 10 })
    : '';
  const app = await renderApp({ ...options, server, path: `/projects/${projectId}/roof` });
  const pane = await screen.findByTestId('roof-canvas-pane');
  await settle(() => fireEvent(pane, 'layout', { nativeEvent: { layout: VIEWPORT } }));
  return { ...app, projectId, faceId, draftKey: `roof/${projectId}` };
}

const pressButton = (name: string | RegExp) =>
  settle(() => fireEvent.press(screen.getByRole('button', { name })));
const typeText = (label: string, text: string) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** Taps the middle of the canvas, where the fitted face is. */
function tapFace() {
  const position = { x: VIEWPORT.width / 2, y: VIEWPORT.height / 2 - 80 };
  return settle(() =>
    fireGestureHandler(getByGestureTestId('roof-tap'), [
      { state: State.BEGAN, ...position },
      { state: State.ACTIVE, ...position },
      { state: State.END, ...position },
    ]),
  );
}

async function renderSelectedFace(options?: DesignerOptions) {
  const designer = await renderDesigner(options);
  await tapFace();
  return designer;
}

const getTotal = (name: 'panels' | 'power' | 'production') => screen.getByTestId(`total-${name}`);

describe('an unfinished outline', () => {
  async function startOutline() {
    await renderDesigner();
    await pressButton('Face');
    await tapFace();
  }

  test('is not dropped by a save', async () => {
    await startOutline();

    await pressButton('Save');

    expect(screen.getByText('Finish or cancel the outline before saving.')).toBeOnTheScreen();
  });

  test('is not dropped by going back without a question', async () => {
    await startOutline();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeVisible();
  });
});

describe('editing', () => {
  test('a preset is saved as joined faces, and the Solar tab opens', async () => {
    const { server } = await renderDesigner({ hasFace: false });

    await pressButton('Hip');
    await pressButton('Add');
    await pressButton('Save');

    await waitFor(() => expect(server.listRecords('roofFace')).toHaveLength(4));
    expect(screen.getByRole('tab', { name: 'Solar' })).toBeSelected();
  });

  test('the status bar follows a typed panel count', async () => {
    await renderSelectedFace();

    await typeText('Panel count', '5');

    expect(getTotal('power')).toHaveTextContent('2.0 kWp');
    expect(getTotal('production')).toHaveTextContent('2,562 kWh/year');
  });

  test('a count above the capacity is flagged on the face', async () => {
    await renderSelectedFace();

    await typeText('Panel count', '13');

    expect(screen.getByTestId('over-capacity-flag')).toHaveTextContent(/13 panels, room for 12/);
  });

  test('azimuth 270 is refused with the range, and the 27 typed on the way is taken back', async () => {
    await renderSelectedFace();

    for (const text of ['2', '27', '270']) await typeText('Azimuth', text);

    expect(screen.getByText(/^Enter a value from .180 to 180$/)).toBeVisible();
    expect(screen.getByTestId('compass-direction')).toHaveTextContent('South');
  });

  test('a refused value blocks the save', async () => {
    await renderSelectedFace();
    await typeText('Tilt', '95');

    await pressButton('Save');

    expect(screen.getByText('Check the highlighted fields')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tilt')).toHaveDisplayValue('95');
  });

  test('a tilt with a decimal comma is saved', async () => {
    const { server, faceId } = await renderSelectedFace();

    await typeText('Tilt', '32,5');
    await pressButton('Save');

    await waitFor(() => expect(server.getRecord('roofFace', faceId)?.tilt).toBe(32.5));
  });

  test('a screen reader steps the tilt slider', async () => {
    await renderSelectedFace();

    fireEvent(screen.getByLabelText('Tilt slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByLabelText('Tilt')).toHaveDisplayValue('35');
  });

  test('a duplicate has the panels and the zones of its face', async () => {
    await renderSelectedFace();
    await pressButton('Cover whole face');
    await pressButton('Back to the face');

    await pressButton('Duplicate');

    expect(getTotal('panels')).toHaveTextContent('20');
    expect(getTotal('production')).toHaveTextContent('5,123 kWh/year');
  });

  test('a deleted face comes back with undo', async () => {
    await renderSelectedFace();

    await pressButton('Delete');
    expect(screen.getByText('Start with the shape of the house')).toBeVisible();

    await pressButton('Undo');
    expect(getTotal('panels')).toHaveTextContent('10');
  });

  test('a target above the capacity says what the roof can hold', async () => {
    await renderDesigner();
    await pressButton('Power');

    await settle(() => fireEvent.press(screen.getByRole('radio', { name: /^9\skWp/ })));

    expect(screen.getByText('The roof has room for 4.8 kWp at most.')).toBeOnTheScreen();
  });

  test('the yield colours come with the kWh per kWp of each face', async () => {
    await renderDesigner();

    await pressButton('Colour faces by yield');

    expect(screen.getByTestId('roof-canvas')).toHaveTextContent('1,281');
  });
});

describe('unsaved work', () => {
  test('is written to the device, and removed when it is discarded', async () => {
    const { engine, draftKey } = await renderSelectedFace();
    await pressButton('Fill face');
    await waitFor(async () => expect(await engine.drafts.readDraft(draftKey)).not.toBeNull());

    await pressButton('Back');
    await pressButton('Discard');

    expect(await engine.drafts.readDraft(draftKey)).toBeNull();
  });

  test('stays on screen when the disk is full', async () => {
    const { services } = await renderSelectedFace();
    jest.spyOn(services.keyValueStorage, 'setItems').mockRejectedValue(new Error('Disk full'));
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
    await pressButton('Fill face');

    await pressButton('Save');

    expect(await screen.findByText(/could not be kept on this device/)).toBeOnTheScreen();
    expect(getTotal('panels')).toHaveTextContent('12');
  });

  test('is saved offline and sent on reconnection', async () => {
    const { server, faceId, setOnline } = await renderSelectedFace({ isOnline: false });
    await pressButton('Fill face');
    await pressButton('Save');

    await setOnline(true);

    await waitFor(() => expect(server.getRecord('roofFace', faceId)?.panelCount).toBe(12));
  });

  test("merges with a colleague's edit of another field", async () => {
    const { server, engine, faceId } = await renderSelectedFace();
    await pressButton('Fill face');

    server.updateRecord('roofFace', faceId, { tilt: 45 });
    await settle(() => engine.synchronise());

    expect(screen.getByLabelText('Tilt')).toHaveDisplayValue('45');
    expect(getTotal('panels')).toHaveTextContent('12');
  });
});

describe('states', () => {
  test('a viewer reads a face and has no edit control', async () => {
    await renderSelectedFace({ role: 'viewer' });

    expect(screen.getByLabelText('Tilt')).toHaveProp('readOnly', true);
    expect(
      screen.queryByRole('button', { name: /Save|Undo|Delete|Building|Fill face/ }),
    ).toBeNull();
    expect(screen.queryByTestId('handle-vertex-0')).toBeNull();
  });

  test('an overseas project has a power and no production', async () => {
    await renderDesigner({ postcode: '97400' });

    expect(getTotal('power')).toHaveTextContent('4.0 kWp');
    expect(getTotal('production')).toHaveTextContent('Unavailable');
  });

  test('a project that is deleted while open says so', async () => {
    const { server, engine, projectId } = await renderDesigner();

    server.deleteRecord('project', projectId);
    await settle(() => engine.synchronise());

    expect(screen.getByText('This item no longer exists')).toBeVisible();
  });

  test('the SVG drawing replaces a GL view that cannot start', async () => {
    const { services } = await renderDesigner();

    await settle(() => screen.UNSAFE_getByType(GLView).props.onContextCreate({}));

    expect(screen.getByTestId('roof-canvas').findAllByType(ProjectedRoof)).toHaveLength(1);
    expect(services.crashReporter.reportError).toHaveBeenCalledTimes(1);
  });
});
