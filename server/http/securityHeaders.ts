import type {FastifyHelmetOptions} from '@fastify/helmet';

const SELF = "'self'";
const NONE = "'none'";
const OWN_AND_LOCAL = [SELF, 'blob:', 'data:'];

export function securityHeaders(publicUrl = ''): FastifyHelmetOptions {
  const isHttps = publicUrl.startsWith('https:');
  return {
    contentSecurityPolicy: {
      // The defaults upgrade every request to https, which a LAN may lack.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The HEIC decoder. It allows no `eval` of JavaScript.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: OWN_AND_LOCAL,
        mediaSrc: OWN_AND_LOCAL,
        connectSrc: OWN_AND_LOCAL,
        fontSrc: [SELF, 'data:'],
        frameSrc: ['https://www.google.com'],
        frameAncestors: [NONE],
        objectSrc: [NONE],
        baseUri: [SELF],
        formAction: [SELF],
      },
    },
    strictTransportSecurity: isHttps && {includeSubDomains: false},
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    // A map key is restricted by the origin of the page that uses it.
    referrerPolicy: {policy: 'strict-origin'},
  };
}
