import { screen, waitFor } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';
import Share from 'react-native-share';
import { anAccount, phone, testApp } from '../../../test/app';
import { http } from '../../services/api';

const app = testApp(anAccount({ role: 'manager' }));

/** The scripted server speaks only JSON, so the file is answered in front of it. */
async function openExport() {
  await app.start('HoursExport');
  const scripted = http.defaults.adapter as AxiosAdapter;
  const data = 'Name,Hours\r\nরহিম,8.00\r\n';
  const file = { data, status: 200, statusText: 'OK', headers: { 'content-type': 'text/csv' } };
  http.defaults.adapter = async config =>
    config.url === '/duty/hours' ? { ...file, config } : scripted(config);
}

beforeEach(() => {
  jest.mocked(Share.open).mockClear();
});

test('on a phone the hours go to the share sheet as a file that Excel can read', async () => {
  await openExport();
  await app.tap('Export CSV');
  await waitFor(() => expect(Share.open).toHaveBeenCalledTimes(1));
  const [[path, text]] = [...phone.files];
  expect(text).toBe('\uFEFFName,Hours\r\nরহিম,8.00\r\n');
  await expect(jest.mocked(Share.open).mock.results[0].value).resolves.toMatchObject({
    success: true,
  });
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: `file://${path}`, type: 'text/csv' }),
  );
});

test('a file that cannot be written is an error, and nothing is shared', async () => {
  await openExport();
  phone.storage.failWrites(true);
  await app.tap('Export CSV');
  expect(await screen.findByText(/went wrong|try again/i)).toBeTruthy();
  expect(Share.open).not.toHaveBeenCalled();
});
