import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { eventually } from './eventually.js';
import { freePorts } from './gate.js';
import { scratchFolder } from './installation.js';

const LISTENERS = ['master', 'volume', 'filer', 's3'].flatMap(part => [
  `${part}.port`,
  `${part}.port.grpc`,
]);
const credentials = {
  accessKeyId: 'renosite-test',
  secretAccessKey: 'a key for loopback only',
};

/** SeaweedFS on loopback, from the program that SEAWEEDFS names. `settings(bucket, port?)` point a server at it. */
export const startObjectStore = async () => {
  const [folder, ports] = await Promise.all([
    scratchFolder(),
    freePorts(LISTENERS.length),
  ]);
  const port = ports[LISTENERS.indexOf('s3.port')];
  const identities = [
    {
      name: 'test',
      credentials: [
        {
          accessKey: credentials.accessKeyId,
          secretKey: credentials.secretAccessKey,
        },
      ],
      actions: ['Admin', 'Read', 'Write', 'List'],
    },
  ];
  await writeFile(path.join(folder, 's3.json'), JSON.stringify({ identities }));
  const options = {
    dir: '.',
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 100,
    'volume.minFreeSpace': 0,
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    ...Object.fromEntries(LISTENERS.map((name, index) => [name, ports[index]])),
  };
  const flags = Object.entries(options).map(
    ([name, value]) => `-${name}=${value}`,
  );
  const weed = spawn(process.env.SEAWEEDFS, ['server', ...flags], {
    cwd: folder,
    stdio: 'ignore',
  });
  const client = new AwsClient({
    ...credentials,
    service: 's3',
    region: 'us-east-1',
    retries: 0,
  });

  const put = async name => {
    const response = await client.fetch(`http://127.0.0.1:${port}/${name}`, {
      method: 'PUT',
      body: name.includes('/') ? 'x'.repeat(9999) : undefined,
    });
    if (!response.ok && response.status !== 409)
      throw new Error(await response.text());
  };

  return {
    port,
    async settings(bucket, through = port) {
      // Its first write to a bucket can stall while it makes volumes.
      await eventually(
        () => put(bucket).then(() => put(`${bucket}/ready`)),
        180_000,
      );
      return {
        S3_URL: `http://127.0.0.1:${through}/${bucket}`,
        S3_ACCESS_KEY_ID: credentials.accessKeyId,
        S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      };
    },
    async stop() {
      weed.kill('SIGKILL');
      await once(weed, 'exit');
      await rm(folder, { recursive: true });
    },
  };
};
