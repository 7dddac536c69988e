import {NavigationContainer} from '@react-navigation/native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {version} from '../../package.json';
import '../../src/i18n';
import AboutScreen from '../../src/screens/AboutScreen';
import HelpScreen from '../../src/screens/HelpScreen';
import PrivacyScreen from '../../src/screens/PrivacyScreen';

const show = page => render(page, {wrapper: NavigationContainer});
const search = text =>
  fireEvent.changeText(screen.getByLabelText('Keresés a súgóban'), text);

test('a question is found without accents and opens its answer', () => {
  show(<HelpScreen />);
  search('HATOIDO');
  expect(screen.queryByText('Első lépések')).toBeNull();
  expect(screen.queryByText(/takarítási idő/)).toBeNull();

  const question = screen.getByRole('button', {name: /amíg hat a festék/});
  fireEvent.press(question);
  expect(question).toBeExpanded();
  expect(screen.getByText(/takarítási idő/)).toBeOnTheScreen();
});

test('a search that finds nothing leads back to every question', () => {
  show(<HelpScreen />);
  search('zsiráf');
  fireEvent.press(screen.getByRole('button', {name: 'Összes kérdés'}));
  expect(screen.getByText('Első lépések')).toBeOnTheScreen();
});

test('the privacy notice says where to complain', () => {
  show(<PrivacyScreen />);
  expect(screen.getByText(/naih\.hu/)).toBeOnTheScreen();
});

test('the about page shows the version', () => {
  show(<AboutScreen />);
  expect(screen.getByText(`Verzió: ${version}`)).toBeOnTheScreen();
});
