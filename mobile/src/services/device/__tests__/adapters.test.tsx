import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { phone } from '../../../../test/phone';
import { biometrics } from '../biometrics';
import { callPhone, openInMaps } from '../links';
import { notifications } from '../notifications';
import { PhotoCapture } from '../PhotoCapture';
import { photoStore } from '../photoStore';
import { tokenVault } from '../tokenVault';

beforeEach(() => {
  phone.reset();
  jest.replaceProperty(Platform, 'OS', 'android');
});
afterEach(() => jest.restoreAllMocks());

it('reads the token while the screen is locked', async () => {
  await tokenVault.save('secret');
  phone.storage.lockScreen(true);
  expect(await tokenVault.read()).toBe('secret');
  await tokenVault.clear();
  expect(await tokenVault.read()).toBeNull();
});

it.each([
  [['wrong', 'wrong', 'right'], true],
  [['wrong', 'wrong', 'wrong'], false],
  [['cancel'], false],
  [['lockout'], false],
] as const)('answers the touches %j with %s', async (touches, unlocked) => {
  phone.biometrics.enrol();
  phone.biometrics.touch([...touches]);
  expect(await biometrics.unlock('Unlock')).toBe(unlocked);
});

describe('notifications', () => {
  const notice = { id: 'asr', channel: 'prayer', title: 'Asr', body: 'In 10 minutes' } as const;
  const inAnHour = () => new Date(Date.now() + 3_600_000);

  it('still schedules without the exact-alarm grant, and says so', async () => {
    expect(await notifications.schedule(notice, inAnHour())).toBe('exact');
    await notifications.cancel(['asr']);
    phone.notifee.setExactAlarms(false);
    expect(await notifications.schedule(notice, inAnHour())).toBe('inexact');
    expect(await notifications.scheduledIds()).toEqual(['asr']);
  });

  it('skips a time that has passed', async () => {
    expect(await notifications.schedule(notice, new Date())).toBe('past');
    expect(await notifications.scheduledIds()).toEqual([]);
  });

  it("keeps a user's words from being read as HTML", async () => {
    await notifications.show({ ...notice, body: 'Signal <b>low</b> & dropping' });
    expect(phone.notifee.displayed()[0].body).toBe('Signal &lt;b>low&lt;/b> &amp; dropping');
  });

  it('holds a tap until someone listens, and delivers it once', async () => {
    await notifications.show({ ...notice, data: { targetId: '7' } });
    phone.notifee.tap('asr');
    const listener = jest.fn();
    notifications.onTap(listener)();
    notifications.onTap(listener)();
    expect(listener.mock.calls).toEqual([[{ targetId: '7' }]]);
  });
});

describe('links', () => {
  it("keeps a customer's name and number from changing the link", async () => {
    const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openInMaps({ lat: 23.5, lng: 90.25, label: 'A&B (shop)' });
    await callPhone('*21*+880 1712-345678#');
    expect(open.mock.calls.flat()).toEqual([
      'geo:0,0?q=23.5%2C90.25(A%26B%20%20shop%20)',
      'tel:21+8801712345678',
    ]);
  });

  it('answers false when no app takes the link', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found'));
    expect(await callPhone('01712345678')).toBe(false);
  });
});

describe('photos', () => {
  function openCamera() {
    const handlers = { onCapture: jest.fn(), onClose: jest.fn() };
    render(
      <SafeAreaInsetsContext.Provider value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
        <PhotoCapture visible {...handlers} />
      </SafeAreaInsetsContext.Provider>,
    );
    return handlers;
  }

  it('keeps a JPEG for its account alone after the cache is emptied', async () => {
    const { onCapture, onClose } = openCamera();
    await screen.findByTestId('camera');
    fireEvent.press(screen.getByText('Take photo'));
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    const [photo] = onCapture.mock.calls[0];
    expect(photo.uri).toMatch(/^file:\/\/.*\.jpeg$/);

    const [first, second] = await Promise.all([
      photoStore.keep('a', photo),
      photoStore.keep('a', photo),
    ]);
    phone.files.delete(photo.uri.replace('file://', ''));
    expect(await photoStore.formData('a', first)).not.toBeNull();
    expect(await photoStore.formData('b', first)).toBeNull();

    await photoStore.remove('a', first);
    await photoStore.remove('a', first);
    expect([...phone.files.keys()]).toEqual([`/app/files/photos/a/${second}.jpg`]);
  });

  it('links to the settings when the camera is refused', async () => {
    phone.permissions.set('camera', 'blocked');
    openCamera();
    fireEvent.press(await screen.findByText('Open settings'));
    expect(phone.permissions.settingsOpened()).toBe(1);
  });
});
