// A process of its own, because oidc-provider runs only as an ES module.
import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import {decodeJwt, decodeProtectedHeader, SignJWT} from 'jose';
import Provider from 'oidc-provider';

const LOGIN_PAGE = `<!doctype html><title>School sign-in</title>
<form method="post">
  <label>Email <input name="email" autofocus></label>
  <button>Continue</button>
  <button name="cancel" value="yes">Cancel</button>
</form>`;

const newKey = () =>
  generateKeyPairSync('rsa', {modulusLength: 2048}).privateKey;
const key = newKey();

/** By the name before the @ of whoever signs in. */
const FAULTY_TOKENS = {
  'wrong-issuer': {claims: {iss: 'https://other.example'}},
  'wrong-audience': {claims: {aud: 'another-app'}},
  'wrong-nonce': {claims: {nonce: 'another-nonce'}},
  'wrong-key': {signer: newKey()},
  expired: {claims: {exp: 1}},
};

const server = createServer().listen(0, '127.0.0.1');
await once(server, 'listening');
const issuer = `http://127.0.0.1:${server.address().port}`;

const provider = new Provider(issuer, {
  clients: [
    {
      client_id: 'insects',
      client_secret: 'insects-secret',
      token_endpoint_auth_method: 'client_secret_post',
      redirect_uris: ['http://127.0.0.1/auth/social/callback'],
    },
  ],
  jwks: {keys: [key.export({format: 'jwk'})]},
  cookies: {keys: ['for tests']},
  claims: {email: ['email', 'email_verified']},
  features: {devInteractions: {enabled: false}},
  findAccount: (_context, sub) => ({
    accountId: sub,
    claims: () => ({
      sub,
      email: sub.replace(/^unverified:/, ''),
      email_verified: (sub.includes('as-text@') ? String : Boolean)(
        !sub.startsWith('unverified:'),
      ),
    }),
  }),
});

// The server under test picks its port after this provider has started.
provider.Client.prototype.redirectUriAllowed = uri =>
  new URL(uri).pathname === '/auth/social/callback';

async function signIn({req, res}) {
  const form = new URLSearchParams(await text(req));
  if (form.has('cancel')) {
    return provider.interactionResult(req, res, {error: 'access_denied'});
  }
  const accountId = form.get('email');
  const grant = new provider.Grant({accountId, clientId: 'insects'});
  grant.addOIDCScope('openid email');
  return provider.interactionResult(req, res, {
    login: {accountId},
    consent: {grantId: await grant.save()},
  });
}

async function withFault(idToken) {
  const claims = decodeJwt(idToken);
  const fault = FAULTY_TOKENS[claims.sub.split('@')[0]];
  return new SignJWT({...claims, ...fault?.claims})
    .setProtectedHeader(decodeProtectedHeader(idToken))
    .sign(fault?.signer ?? key);
}

provider.use(async (context, next) => {
  if (!context.path.startsWith('/interaction/')) {
    await next();
    if (context.body?.issuer && process.argv.includes('form_post')) {
      context.body.response_modes_supported = ['form_post'];
    }
    if (context.body?.id_token) {
      context.body.id_token = await withFault(context.body.id_token);
    }
  } else if (context.method === 'GET') {
    context.body = LOGIN_PAGE;
  } else {
    context.status = 303;
    context.redirect(await signIn(context));
  }
});

server.on('request', provider.callback());
console.log(`Issuer: ${issuer}`);
