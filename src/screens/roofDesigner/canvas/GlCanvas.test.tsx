import { act, render, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { AppState, type AppStateStatus } from 'react-native';

import { RoofRenderer } from '../scene/RoofRenderer';
import { GlCanvas } from './GlCanvas';

// Jest has no GL context. The browser tests run the real renderer.
jest.mock('../scene/RoofRenderer', () => ({
  RoofRenderer: jest.fn(() => ({ render: jest.fn(), dispose: jest.fn() })),
}));

const props = {
  models: [],
  getFaceColor: null,
  camera: { target: { x: 0, y: 0, z: 0 }, heading: 0, elevation: 30, spanM: 20, fieldOfView: 24 },
  viewport: { width: 900, height: 600 },
  onError: jest.fn(),
};

function createContext(): RoofRenderer {
  act(() => screen.UNSAFE_getByType(GLView).props.onContextCreate({}));
  return jest.mocked(RoofRenderer).mock.results.at(-1)?.value;
}

function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state));
}

afterEach(() => {
  AppState.currentState = 'active';
});

test('a frame is drawn only when the scene changes', () => {
  render(<GlCanvas {...props} />);
  const renderer = createContext();

  screen.rerender(<GlCanvas {...props} />);
  screen.rerender(<GlCanvas {...props} camera={{ ...props.camera, heading: 10 }} />);

  expect(renderer.render).toHaveBeenCalledTimes(2);
});

test('a change in the background is drawn on the return to the foreground', () => {
  render(<GlCanvas {...props} />);
  const renderer = createContext();

  changeAppState('background');
  screen.rerender(<GlCanvas {...props} models={[]} />);
  expect(renderer.render).toHaveBeenCalledTimes(1);

  changeAppState('active');
  expect(renderer.render).toHaveBeenCalledTimes(2);
});

test('a context that arrives while the app is inactive is first used once it is active', () => {
  jest.mocked(RoofRenderer).mockClear();
  AppState.currentState = 'inactive';
  render(<GlCanvas {...props} />);

  createContext();
  expect(RoofRenderer).not.toHaveBeenCalled();

  changeAppState('active');
  expect(RoofRenderer).toHaveBeenCalledTimes(1);
});

test('a new context, as Android makes for a new surface, replaces the renderer', () => {
  render(<GlCanvas {...props} />);
  const [first, second] = [createContext(), createContext()];

  expect(first.dispose).toHaveBeenCalledTimes(1);
  expect(second.render).toHaveBeenCalledTimes(1);
});

test('the renderer is disposed of on unmount', () => {
  render(<GlCanvas {...props} />);
  const renderer = createContext();

  screen.unmount();

  expect(renderer.dispose).toHaveBeenCalledTimes(1);
});
