import { request } from '../http';
import { asAccount, serverApi } from '../serverApi';

const DOWNLOAD_TIMEOUT_MS = 90_000;

function toDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = (): void => resolve(String(reader.result));
    reader.onerror = (): void => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const photosApi = serverApi.injectEndpoints({
  endpoints: build => ({
    // Fetched here and not by <Image>, whose disk cache would outlive the account.
    photoUri: build.query<string, string>({
      queryFn: key =>
        asAccount(async scope =>
          toDataUri(
            await request<Blob>(
              { url: `/photos/${key}`, responseType: 'blob', timeout: DOWNLOAD_TIMEOUT_MS },
              scope,
            ),
          ),
        ),
    }),
  }),
});

export const { usePhotoUriQuery } = photosApi;
