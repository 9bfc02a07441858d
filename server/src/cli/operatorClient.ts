import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { findOperatorToken, operatorTokenFile, readSettings } from '../settings';

async function explain({ response, code }: AxiosError, address: string): Promise<string> {
  if (!response) {
    return `No server answers at ${address} (${code}). Start it, or set PORT or --url.`;
  }
  if (response.status === 401) {
    return 'The server refused the operator token. Set OPERATOR_TOKEN or DATA_DIR as the server has it.';
  }
  const { data, status, headers } = response;
  const isJson = String(headers['content-type']).includes('json');
  const body = data instanceof Readable && isJson ? JSON.parse(await text(data)) : data;
  return body?.message ?? `${address} answered ${status}.`;
}

/** Calls the running server's operator API, with the server's own settings unless given a URL. */
export async function callServer<Answer>(
  url: string | undefined,
  config: AxiosRequestConfig,
): Promise<Answer> {
  const settings = readSettings(process.env);
  const token = findOperatorToken(settings);
  if (!token) {
    throw new Error(
      `No operator token: ${operatorTokenFile(settings)} is missing. Set OPERATOR_TOKEN, or DATA_DIR as the server has it.`,
    );
  }
  const host = settings.HOST.includes(':') ? `[${settings.HOST}]` : settings.HOST;
  const address = url ?? `http://${host}:${settings.PORT}`;
  try {
    const { data } = await axios<Answer>({
      ...config,
      baseURL: new URL('/operator/organisations', address).href,
      headers: { ...config.headers, authorization: `Bearer ${token}` },
      // Following redirects would keep a whole upload in memory.
      maxRedirects: 0,
      proxy: false,
    });
    return data;
  } catch (error) {
    throw axios.isAxiosError(error) ? new Error(await explain(error, address)) : error;
  }
}
