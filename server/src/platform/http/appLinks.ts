import appLinkPaths from '@classroom/contract/appLinkPaths.json';
import { ApiError } from '@classroom/contract/errors';
import type { FastifyInstance } from 'fastify';
import type { PhoneApps } from '../config/phoneApps';

/** The files by which iOS and Android learn that this server's links may open in the app. */
export function serveAppLinks(http: FastifyInstance, { ios, android }: PhoneApps): void {
  http.get('/.well-known/apple-app-site-association', async () => {
    if (!ios) throw new ApiError('not_found');
    return {
      applinks: { details: [{ appIDs: [ios], components: appLinkPaths.map((path) => ({ '/': `${path}*` })) }] },
    };
  });

  http.get('/.well-known/assetlinks.json', async () => {
    if (!android) throw new ApiError('not_found');
    const { packageName, fingerprints } = android;
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: packageName, sha256_cert_fingerprints: fingerprints },
      },
    ];
  });
}
