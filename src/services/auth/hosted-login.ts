import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { type LoginCallback, loginCallbackSchema, type LoginRequest } from '@core/api/login';
import type { Language } from '@core/records/fields';

import type { ApiClient } from '../api/api-client';
import type { KeyValueStorage } from '../services';
import { StoredValue } from '../stored-value';

import type { SignInResult } from './auth-service';
import type { LoginBrowser } from './login-browser';

const REQUEST_TIMEOUT_MS = 30_000;

const pendingLoginSchema = z.object({ state: z.string(), codeVerifier: z.string() });

interface HostedLoginDependencies {
  loginUrl: string;
  api: ApiClient;
  browser: LoginBrowser;
  storage: KeyValueStorage;
  signInWithToken: (customToken: string) => Promise<unknown>;
}

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function reportFailure(error: unknown): SignInResult {
  console.warn('Sign-in failed', error);
  return 'unreachable';
}

/** The app's side of the authorization code flow with PKCE. */
export class HostedLogin {
  // Persisted, because Android may end the process while the browser is in front.
  private readonly pendingLogin: StoredValue<z.infer<typeof pendingLoginSchema>>;
  // Android delivers one redirect twice: as the browser's result, and to the callback route.
  private readonly resultsByCode = new Map<string, Promise<SignInResult>>();

  constructor(private readonly dependencies: HostedLoginDependencies) {
    this.pendingLogin = new StoredValue(dependencies.storage, 'pendingLogin', pendingLoginSchema);
  }

  signIn(language: Language): Promise<SignInResult> {
    return this.openLoginPage(language).catch(reportFailure);
  }

  async completeSignIn(callbackQuery: unknown): Promise<SignInResult> {
    const callback = loginCallbackSchema.safeParse(callbackQuery).data;
    if (!callback) return 'refused';
    const result =
      this.resultsByCode.get(callback.code) ?? this.redeemCode(callback).catch(reportFailure);
    this.resultsByCode.set(callback.code, result);
    return result;
  }

  private async openLoginPage(language: Language): Promise<SignInResult> {
    const { loginUrl, browser } = this.dependencies;
    const state = randomUUID();
    const codeVerifier = `${randomUUID()}${randomUUID()}`;
    const codeChallenge = await createCodeChallenge(codeVerifier);
    const request: LoginRequest = {
      redirectUri: browser.redirectUri,
      codeChallenge,
      state,
      language,
    };
    const pageUrl = `${loginUrl}?${new URLSearchParams(request)}`;

    // The browser does not report a page that fails to load, so the app checks it first.
    const response = await fetch(pageUrl, {
      method: 'HEAD',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) return 'refused';

    await this.pendingLogin.write({ state, codeVerifier });
    const callbackUrl = await browser.openPage(pageUrl);
    if (callbackUrl === null) return 'cancelled';
    return this.completeSignIn(Object.fromEntries(new URL(callbackUrl).searchParams));
  }

  private async redeemCode({ code, state }: LoginCallback): Promise<SignInResult> {
    const { api, signInWithToken } = this.dependencies;
    const pendingLogin = await this.pendingLogin.read();
    if (pendingLogin?.state !== state) return 'refused';
    await this.pendingLogin.write(null);

    const request = { code, codeVerifier: pendingLogin.codeVerifier };
    const result = await api.call('redeemLoginCode', request, { timeoutMs: REQUEST_TIMEOUT_MS });
    if (!result.ok) return result.code === 'unavailable' ? 'unreachable' : 'refused';
    await signInWithToken(result.data.customToken);
    return 'signedIn';
  }
}
