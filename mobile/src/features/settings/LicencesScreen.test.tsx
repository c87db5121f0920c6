import { screen } from '@testing-library/react-native';

import { pressButton, renderScreen } from '@/testing';

import { dependencies } from '../../../package.json';
import packageLicences from './generated/licences.json';
import { LicencesScreen } from './LicencesScreen';

// FlatList renders its rows from a timer, which would fire outside act().
jest.useFakeTimers();

test("a package's row opens the text of its licence", async () => {
  renderScreen(LicencesScreen);

  await pressButton(/@expo-google-fonts\/inter/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});

test('generate-licences.mjs has been run for every dependency', () => {
  const namesWithText = packageLicences.filter(({ text }) => text).map(({ name }) => name);

  expect(Object.keys(dependencies).filter((name) => !namesWithText.includes(name))).toEqual([]);
});
