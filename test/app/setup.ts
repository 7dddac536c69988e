import 'react-native-gesture-handler/jestSetup';
import {configure} from '@testing-library/react-native';

// The usual second is too little on a busy machine.
configure({asyncUtilTimeout: 45_000});

// Reanimated warns of its own libraries' ways, and of views that Jest lacks.
const {warn} = console;
console.warn = (message, ...rest) =>
  String(message).startsWith('[Reanimated]') || warn(message, ...rest);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out under Jest, and a list without a size draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({x: 0, y: 0, width: 390, height});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});
