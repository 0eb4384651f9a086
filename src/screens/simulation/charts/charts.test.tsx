import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Polygon, Rect } from 'react-native-svg';

import type { SimulationInputs } from '@/domain/solar';

import { renderWithSync } from '../../../../dev/testing/renderWithSync';
import { computeReadyStudy } from '../../../../dev/testing/solarFixtures';
import { CashFlowChart } from './CashFlowChart';
import { MonthlyChart } from './MonthlyChart';
import { TypicalDays } from './TypicalDays';

/** The charts draw nothing until they are given a size. */
async function renderCharts(inputs: Partial<SimulationInputs>) {
  const study = computeReadyStudy(inputs);
  await renderWithSync(
    <>
      <MonthlyChart {...study} />
      <CashFlowChart investmentReturn={study.investmentReturn!} />
      <TypicalDays selfConsumption={study.selfConsumption!} />
    </>,
  );
  const layout = { width: 600, height: 200 };
  for (const view of screen.UNSAFE_root.findAll(({ props }) => !!props.onLayout, { deep: true })) {
    if (typeof view.type === 'string') fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
}

test.each([
  { study: 'an ordinary study', inputs: {} },
  { study: 'a study of zeros', inputs: { systemLossPct: 100, consumptionKWh: 0, systemCost: '0' } },
])('every shape of $study has finite coordinates', async ({ inputs }) => {
  await renderCharts(inputs);

  const coordinates = [
    ...screen.UNSAFE_getAllByType(Rect).flatMap(({ props }) => [props.x, props.y, props.height]),
    ...screen
      .UNSAFE_getAllByType(Polygon)
      .flatMap(({ props }) => String(props.points).split(/[ ,]/)),
  ];
  expect(coordinates.filter((value) => !Number.isFinite(Number(value)))).toEqual([]);
});

test.each([
  { systemCost: '3000', expected: /^Paid back during year 8/ },
  { systemCost: '30000', expected: /is still to be recovered after 20 years/ },
])('the cash flow of a cost of $systemCost € is put in words', async ({ systemCost, expected }) => {
  await renderCharts({ systemCost, manualSharePct: 40 });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  { endX: 330, expected: /^July/ },
  { endX: 900, expected: /^December/ },
])('a slide to x = $endX selects the nearest month', async ({ endX, expected }) => {
  await renderCharts({});

  // The detector hands its new callbacks to the gesture in a microtask.
  await act(() => Promise.resolve());
  act(() =>
    fireGestureHandler(getByGestureTestId('month-slide'), [{ x: 10 }, { x: 20 }, { x: endX }]),
  );

  expect(screen.getByTestId('monthly-values')).toHaveTextContent(expected);
});

test.each([
  { buttons: ['Next month'], expected: /^January/ },
  { buttons: ['Previous month'], expected: /^December/ },
  { buttons: ['Previous month', 'Next month'], expected: /^Whole year/ },
])('pressing $buttons steps through the periods', async ({ buttons, expected }) => {
  await renderCharts({});

  for (const name of buttons) fireEvent.press(screen.getByRole('button', { name }));

  expect(screen.getByTestId('monthly-values')).toHaveTextContent(expected);
});
