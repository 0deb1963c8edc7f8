import {EncryptJWT, jwtDecrypt} from 'jose';
import * as oidc from 'openid-client';
import {
  emailSchema,
  type SignInOptions,
  type SocialRequest,
  type SocialStartReply,
  type SocialStartRequest,
} from '../../contract';
import type {Identity} from './users';
import {HttpError} from '../http/HttpError';
import type {ProviderSettings} from '../settings';
import {type Keys, randomToken} from './Keys';

export const CALLBACK_PATH = '/auth/social/callback';

const ATTEMPT_LIFETIME = '15 minutes';
const PROVIDER_TIMEOUT_SECONDS = 10;

/** Travels encrypted on the device, so any replica can finish the sign-in. */
type Attempt = Record<'provider' | 'state' | 'nonce' | 'verifier', string>;

export function clientOfState(state: string): SocialStartRequest['client'] {
  return state.startsWith('phone.') ? 'phone' : 'browser';
}

function discover(provider: ProviderSettings): Promise<oidc.Configuration> {
  const issuer = new URL(provider.issuer);
  const execute = [oidc.enableNonRepudiationChecks];
  if (issuer.protocol === 'http:') {
    // The settings allow this on loopback alone.
    execute.push(oidc.allowInsecureRequests);
  }
  return oidc.discovery(
    issuer,
    provider.clientId,
    provider.clientSecret,
    undefined,
    {execute, timeout: PROVIDER_TIMEOUT_SECONDS},
  );
}

function needsFormPost(
  {responseMode}: ProviderSettings,
  config: oidc.Configuration,
): boolean {
  const modes = config.serverMetadata().response_modes_supported ?? [];
  return responseMode
    ? responseMode === 'form_post'
    : modes.includes('form_post') && !modes.includes('query');
}

function refuse(cause: unknown): never {
  throw new HttpError(
    401,
    'social_sign_in_failed',
    'The provider did not confirm this sign-in. Try again.',
    {cause},
  );
}

/** OpenID Connect's authorization code flow, with PKCE. */
export class SocialSignIn {
  private readonly discovered = new Map<string, oidc.Configuration>();

  constructor(
    private readonly providers: ProviderSettings[],
    private readonly keys: Keys,
    private readonly publicUrl: () => string,
  ) {}

  get buttons(): SignInOptions['providers'] {
    return this.providers.map(({id, name}) => ({id, name}));
  }

  async start({
    provider,
    client,
  }: SocialStartRequest): Promise<SocialStartReply> {
    const attempt: Attempt = {
      provider,
      state: `${client}.${randomToken()}`,
      nonce: randomToken(),
      verifier: randomToken(),
    };
    const config = await this.configOf(provider);
    const url = oidc.buildAuthorizationUrl(config, {
      ...(needsFormPost(this.settingsOf(provider), config) && {
        response_mode: 'form_post',
      }),
      redirect_uri: this.publicUrl() + CALLBACK_PATH,
      scope: 'openid email',
      state: attempt.state,
      nonce: attempt.nonce,
      code_challenge: await oidc.calculatePKCECodeChallenge(attempt.verifier),
      code_challenge_method: 'S256',
      // On a shared tablet the provider still knows the previous person.
      prompt: 'login',
    });
    return {
      authorizationUrl: url.href,
      attempt: await new EncryptJWT(attempt)
        .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
        .setExpirationTime(ATTEMPT_LIFETIME)
        .encrypt(this.keys.for('attempt')),
    };
  }

  async finish({attempt, token}: SocialRequest): Promise<Identity> {
    const {payload} = await jwtDecrypt<Attempt>(
      attempt,
      this.keys.for('attempt'),
    ).catch(refuse);
    const config = await this.configOf(payload.provider);
    const callback = new URL(this.publicUrl() + CALLBACK_PATH);
    callback.search = Buffer.from(token, 'base64url').toString();
    const tokens = await oidc
      .authorizationCodeGrant(config, callback, {
        expectedState: payload.state,
        expectedNonce: payload.nonce,
        pkceCodeVerifier: payload.verifier,
        idTokenExpected: true,
      })
      .catch(refuse);
    const claims = tokens.claims() ?? refuse(new Error('No ID token'));
    const person = claims.email
      ? claims
      : await oidc
          .fetchUserInfo(config, tokens.access_token, claims.sub)
          .catch(refuse);
    // Some providers send it as text.
    const verified: unknown = person.email_verified;
    return {
      issuer: claims.iss,
      subject: claims.sub,
      verifiedEmail:
        verified === true || verified === 'true'
          ? emailSchema.safeParse(person.email).data
          : undefined,
    };
  }

  private settingsOf(id: string): ProviderSettings {
    const provider = this.providers.find(known => known.id === id);
    if (!provider) {
      throw new HttpError(
        404,
        'unknown_provider',
        'There is no such provider.',
      );
    }
    return provider;
  }

  /** Found on first use, so that a provider's outage cannot stop a start. */
  private async configOf(id: string): Promise<oidc.Configuration> {
    const provider = this.settingsOf(id);
    const config =
      this.discovered.get(id) ??
      (await discover(provider).catch((cause: unknown) => {
        const message = `${provider.name} cannot be reached.`;
        throw new HttpError(502, 'provider_failed', message, {cause});
      }));
    this.discovered.set(id, config);
    return config;
  }
}
