import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

const self = "'self'";
const none = "'none'";

/** Clerk's script comes from the host that its publishable key names, and its bot check from these others. */
function clerkSources(clerk: Config['clerk']): string[] {
  if (!clerk) return [];
  const host = Buffer.from(clerk.publishableKey.replace(/^pk_(test|live)_/, ''), 'base64').toString();
  return [
    ...(/^[\w.:-]+\$$/.test(host) ? [`https://${host.slice(0, -1)}`] : []),
    'https://challenges.cloudflare.com',
    'https://*.protect.clerk.com',
  ];
}

/** For pages. The API's replies are never pages, and go without the cost of these. */
export async function addSecurityHeaders(app: FastifyInstance, config: Config): Promise<void> {
  const clerk = clerkSources(config.clerk);
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        // pdf.js decodes some pictures in WebAssembly.
        scriptSrc: [self, "'wasm-unsafe-eval'", ...clerk],
        connectSrc: [self, 'blob:', 'data:', ...clerk],
        // react-native-web writes its styles as it runs.
        styleSrc: [self, "'unsafe-inline'"],
        imgSrc: [self, 'blob:', 'data:'],
        fontSrc: [self, 'data:'],
        workerSrc: [self, 'blob:'],
        frameSrc: [self, ...clerk],
        objectSrc: [none],
        baseUri: [none],
        formAction: [self],
        frameAncestors: [none],
      },
    },
    // The organization's other subdomains are not ours to bind.
    strictTransportSecurity: config.publicUrl.startsWith('https:') && { includeSubDomains: false },
    referrerPolicy: { policy: 'strict-origin' },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (_, reply, done) => {
    reply.header('permissions-policy', 'camera=(), microphone=(), geolocation=(), payment=()');
    done();
  });
}
