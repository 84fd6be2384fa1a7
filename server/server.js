import { authenticate } from './accounts/signIn/sessions.js';
import { areas } from './areas.js';
import { buildHttpApp } from './platform/http/app.js';
import { openPlatform } from './platform/platform.js';
import { loadMemberships } from './projects/access.js';

export const openInstallation = (config, options) =>
  openPlatform(config, { areas, loadMemberships, ...options });

export const buildApi = platform => buildHttpApp(platform, authenticate);

const LONGEST_GOODBYE_MS = 30_000;

// A kept-alive connection would otherwise hold the server open long after its last answer.
const closeGently = async app => {
  const timers = [
    setInterval(() => app.server.closeIdleConnections(), 50),
    setTimeout(() => app.server.closeAllConnections(), LONGEST_GOODBYE_MS),
  ];
  await app.close();
  timers.forEach(clearTimeout);
};

/** Serves an open installation. `stop` finishes the requests under way, then closes it. */
export const listen = async platform => {
  const { host, port } = platform.config;
  const app = await buildApi(platform);
  await platform.live.start();
  await app.listen({ host, port });
  const shownHost = host.includes(':') ? `[${host}]` : host;
  return {
    url: `http://${shownHost}:${app.server.address().port}`,
    async stop() {
      await closeGently(app);
      await platform.close();
    },
  };
};
