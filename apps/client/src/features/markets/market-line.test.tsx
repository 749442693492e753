import { render, screen } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { MarketLine } from './market-line';

// Jest has no UI thread to bind gestures to.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
// The chart library passes dependency lists that phones ignore, and each one draws a warning.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

test('each series is drawn in straight lines, on the scale of the axes around it', async () => {
  const readings = [
    { date: '2026-01-01', values: [0, 50] },
    { date: '2026-04-01', values: [25, 75] },
    { date: '2026-07-01', values: [50, 100] },
  ];
  await render(
    <MarketLine
      readings={readings}
      lineNames={['Women', 'Men']}
      width={200}
      height={100}
      yRange={{ min: 0, max: 100 }}
      onScrub={() => {}}
    />,
  );
  const paths = screen.root?.queryAll(({ type }) => type === 'RNSVGPath').map(({ props }) => props.d);
  expect(new Set(paths)).toEqual(new Set(['M0,100L100,75L200,50', 'M0,50L100,25L200,0']));
});
