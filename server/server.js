import { authenticate } from './accounts/signIn/sessions.js';
import { areas } from './areas.js';
import { buildHttpApp } from './platform/http/app.js';
import { openPlatform } from './platform/platform.js';
import { membersOf } from './projects/audience.js';

export const openInstallation = (config, options) =>
  openPlatform(config, { areas, membersOf, ...options });

export const buildApi = platform => buildHttpApp(platform, authenticate);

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
      await app.close();
      await platform.close();
    },
  };
};
