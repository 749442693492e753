import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { found } from './problem';

/** Phones open this site's links in the app only once the site has named the app here. */
export function serveAppLinks(app: FastifyInstance, { phoneApps }: Config): void {
  const { id, appleTeamId, androidFingerprints } = phoneApps;

  app.get('/.well-known/apple-app-site-association', async () => ({
    applinks: {
      details: [
        {
          appIDs: [`${found(appleTeamId, 'page')}.${id}`],
          components: [{ '/': '/api/*', exclude: true }, { '/': '*' }],
        },
      ],
    },
  }));

  app.get('/.well-known/assetlinks.json', async () => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: id,
        sha256_cert_fingerprints: found(androidFingerprints, 'page'),
      },
    },
  ]);
}
