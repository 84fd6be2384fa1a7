import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import { unavailable } from '#rules/errors.js';

const ANSWER_MS = 10_000;
const SLOWEST_BYTES_PER_MS = 500;

const storeDown = cause => Object.assign(unavailable('The file store is not answering. Try again in a moment.'), { cause });

export const createS3Store = ({ url, ...credentials }) => {
  const client = new AwsClient({ ...credentials, service: 's3' });

  /** Time-limited until `take` is done with the response, with more time for more bytes. */
  const request = async (method, key, take, body) => {
    const abort = new AbortController();
    let timer;
    const allowFor = bytes => {
      clearTimeout(timer);
      timer = setTimeout(() => abort.abort(), ANSWER_MS + bytes / SLOWEST_BYTES_PER_MS);
    };
    try {
      allowFor(body?.length ?? 0);
      // Signed, then sent from here: the library's own fetch never hears the abort once its Request is collected.
      const { headers } = await client.sign(`${url}/${key}`, { method });
      const response = await fetch(`${url}/${key}`, { method, headers, body, signal: abort.signal });
      allowFor(Number(response.headers.get('content-length')));
      if (response.ok || (method === 'DELETE' && response.status === 404)) return await take(response);
      await response.body?.cancel();
      throw new Error(`${method} answered ${response.status}`);
    } catch (error) {
      throw storeDown(error);
    } finally {
      clearTimeout(timer);
    }
  };

  const wholeBody = async response => Buffer.from(await response.arrayBuffer());

  return {
    put: (key, bytes) => request('PUT', key, wholeBody, bytes),
    read: key => request('GET', key, wholeBody),
    // Not time-limited once it flows: a slow phone may read a large file for minutes.
    stream: key => request('GET', key, response => Readable.fromWeb(response.body)),
    remove: key => request('DELETE', key, wholeBody),
  };
};
