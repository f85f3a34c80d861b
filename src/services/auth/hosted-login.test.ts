import { createHash } from 'node:crypto';

import { createMemoryStorage } from '@/store/testing/test-store';

import { HostedLogin } from './hosted-login';

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (
      algorithm: string,
      text: string,
      { encoding }: { encoding: string },
    ) => crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

function createFixture() {
  const fetchPage = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  const call = jest.fn().mockResolvedValue({ ok: true, data: { customToken: 'token-1' } });
  const signInWithToken = jest.fn().mockResolvedValue(undefined);
  const openPage = jest.fn<Promise<string | null>, [string]>(
    async () => `doran://auth-callback?code=code-1&state=${getPageQuery().state}`,
  );
  const dependencies = {
    loginUrl: 'https://login.invalid/',
    api: { call },
    browser: { redirectUri: 'doran://auth-callback', openPage },
    storage: createMemoryStorage(),
    signInWithToken,
  };

  function getPageQuery(): Record<string, string> {
    return Object.fromEntries(new URL(openPage.mock.calls[0][0]).searchParams);
  }

  return {
    login: new HostedLogin(dependencies),
    dependencies,
    fetchPage,
    call,
    openPage,
    signInWithToken,
    getPageQuery,
  };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

describe('signIn', () => {
  it('signs in with the token for the redirect’s code', async () => {
    const { login, signInWithToken } = createFixture();

    expect(await login.signIn('en')).toBe('signedIn');
    expect(signInWithToken).toHaveBeenCalledWith('token-1');
  });

  it('gives the page the S256 challenge of the verifier that it redeems with', async () => {
    const { login, call, getPageQuery } = createFixture();

    await login.signIn('ko');

    const { codeVerifier } = call.mock.calls[0][1];
    expect(getPageQuery()).toEqual({
      redirectUri: 'doran://auth-callback',
      codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      state: expect.any(String),
      language: 'ko',
    });
  });

  it('is cancelled when the user closes the page', async () => {
    const { login, openPage } = createFixture();
    openPage.mockResolvedValue(null);

    expect(await login.signIn('en')).toBe('cancelled');
  });

  it('does not open a page that is unreachable', async () => {
    const { login, fetchPage, openPage } = createFixture();
    fetchPage.mockRejectedValue(new TypeError('Network request failed'));

    expect(await login.signIn('en')).toBe('unreachable');
    expect(openPage).not.toHaveBeenCalled();
  });

  it('is refused when the page answers with an error status', async () => {
    const { login, fetchPage } = createFixture();
    fetchPage.mockResolvedValue(new Response(null, { status: 400 }));

    expect(await login.signIn('en')).toBe('refused');
  });

  it.each([
    ['unavailable', 'unreachable'],
    ['unauthenticated', 'refused'],
  ])('reports a code exchange that fails with %s as %s', async (code, expectedResult) => {
    const { login, call } = createFixture();
    call.mockResolvedValue({ ok: false, code });

    expect(await login.signIn('en')).toBe(expectedResult);
  });
});

describe('completeSignIn', () => {
  it('redeems a redirect once when Android delivers it twice', async () => {
    const { login, call, getPageQuery } = createFixture();
    await login.signIn('en');

    expect(await login.completeSignIn({ code: 'code-1', state: getPageQuery().state })).toBe(
      'signedIn',
    );
    expect(call).toHaveBeenCalledTimes(1);
  });

  it('finishes in a new process', async () => {
    const { login, dependencies, openPage, getPageQuery } = createFixture();
    openPage.mockResolvedValue(null);
    await login.signIn('en');

    const result = await new HostedLogin(dependencies).completeSignIn({
      code: 'code-1',
      state: getPageQuery().state,
    });

    expect(result).toBe('signedIn');
  });

  it.each([
    ['another state', { code: 'code-1', state: 'other-state' }],
    ['no parameters', {}],
  ])('refuses a redirect with %s', async (_description, query) => {
    const { login, openPage, call } = createFixture();
    openPage.mockResolvedValue(null);
    await login.signIn('en');

    expect(await login.completeSignIn(query)).toBe('refused');
    expect(call).not.toHaveBeenCalled();
  });
});
