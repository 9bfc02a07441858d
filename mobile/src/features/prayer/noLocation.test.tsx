import { screen } from '@testing-library/react-native';
import { phone, testApp } from '../../../test/app';

// In a file of its own, because the app remembers a position for as long as it is loaded.
test('with no position ever known, the user is asked, and a refusal is explained', async () => {
  phone.permissions.set('location', 'denied');
  const app = testApp();
  await app.start();
  await app.tap(/Set your location to see them/);
  await app.tap('Use my location');
  expect(await screen.findByText('Location needed')).toBeOnTheScreen();
  expect(screen.queryByText('Fajr')).toBeNull();

  phone.permissions.set('location', 'approximate');
  phone.gps.moveTo({ lat: 23.81, lng: 90.41, accuracyM: 3000 });
  await app.tap('Try again');
  expect(await screen.findByText('Fajr')).toBeOnTheScreen();
});
