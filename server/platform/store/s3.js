import { Readable } from 'node:stream';
import { AwsClient } from 'aws4fetch';
import { unavailable } from '#rules/errors.js';

const ANSWER_TIMEOUT_MS = 30_000;

const storeDown = cause =>
  Object.assign(
    unavailable('The file store is not answering. Try again in a moment.'),
    { cause },
  );

export const createS3Store = ({ url, ...credentials }) => {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  // The time limit covers the answer's start only, since a slow phone may read a large body for minutes.
  const request = async (method, key, body) => {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), ANSWER_TIMEOUT_MS);
    try {
      const response = await client.fetch(`${url}/${key}`, {
        method,
        body,
        signal: abort.signal,
      });
      if (response.ok || (method === 'DELETE' && response.status === 404))
        return response;
      await response.body?.cancel();
      throw new Error(`${method} answered ${response.status}`);
    } catch (error) {
      throw storeDown(error);
    } finally {
      clearTimeout(timer);
    }
  };

  const bytesOf = async response =>
    Buffer.from(
      await response
        .arrayBuffer()
        .catch(error => Promise.reject(storeDown(error))),
    );

  return {
    put: async (key, bytes) =>
      void (await bytesOf(await request('PUT', key, bytes))),
    read: async key => bytesOf(await request('GET', key)),
    stream: async key => Readable.fromWeb((await request('GET', key)).body),
    remove: async key => void (await bytesOf(await request('DELETE', key))),
  };
};
