import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/support/render-app';

const DEFERRED_MODULES = [
  'mathjs/number',
  'papaparse',
  'react-native-gifted-charts',
  'react-native-svg',
  '@shopify/flash-list',
  '@/app/navigation/FinanceNavigator',
  '@/components/finance/FinanceScreen',
];

function isModuleLoaded(moduleName) {
  return require.resolve(moduleName) in require.cache;
}

test('the first frame loads no math engine, chart, list, CSV or finance screen module', async () => {
  await renderApp();

  expect(screen.getByLabelText('Equals')).toBeOnTheScreen();
  expect(['@/app/calculator/CalculatorScreen', ...DEFERRED_MODULES].filter(isModuleLoaded)).toEqual(
    ['@/app/calculator/CalculatorScreen'],
  );
});
