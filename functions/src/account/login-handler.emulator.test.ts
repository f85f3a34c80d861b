import type { LoginRequest } from '@core/api/login';

import { getFunctionsUrl } from '../../../dev/emulator-config';
import { createTestUser } from '../../../dev/testing/test-user';

const LOGIN_REQUEST: LoginRequest = {
  redirectUri: 'doran://auth-callback',
  codeChallenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  state: 'state-1',
  language: 'ko',
};

function buildLoginUrl(query: Record<string, string>): string {
  return `${getFunctionsUrl()}/login?${new URLSearchParams(query)}`;
}

function postIdToken(query: Record<string, string>, idToken: string): Promise<Response> {
  return fetch(buildLoginUrl(query), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ idToken }),
  });
}

describe('login', () => {
  it('serves the page in the requested language', async () => {
    const response = await fetch(buildLoginUrl(LOGIN_REQUEST));

    expect(await response.text()).toContain('<html lang="ko" data-api-key="emulator">');
  });

  it('forbids other sites to frame the page', async () => {
    const response = await fetch(buildLoginUrl(LOGIN_REQUEST));

    expect(response.headers.get('Content-Security-Policy')).toContain("frame-ancestors 'none'");
  });

  it.each([
    ['redirectUri', 'other-app://auth-callback'],
    ['redirectUri', 'doran://auth-callback/other'],
    ['codeChallenge', 'short'],
    ['state', ''],
    ['language', '"><script>'],
  ])('answers 400 when %s is "%s"', async (name, value) => {
    const response = await fetch(buildLoginUrl({ ...LOGIN_REQUEST, [name]: value }));

    expect(response.status).toBe(400);
  });

  it.each([
    ['style.css', 200],
    ['missing.css', 404],
    ['../index.js', 404],
  ])('answers a request for the asset %s with %i', async (asset, expectedStatus) => {
    const response = await fetch(buildLoginUrl({ asset }));

    expect(response.status).toBe(expectedStatus);
  });

  it('exchanges an ID token for a redirect with a code and the state', async () => {
    const { idToken } = await createTestUser();

    const response = await postIdToken(LOGIN_REQUEST, idToken);

    expect((await response.json()).redirectUrl).toMatch(
      /^doran:\/\/auth-callback\?code=[\w-]{43}&state=state-1$/,
    );
  });

  it('issues no code for a redirect URI outside the allow list', async () => {
    const { idToken } = await createTestUser();

    const response = await postIdToken(
      { ...LOGIN_REQUEST, redirectUri: 'other-app://auth-callback' },
      idToken,
    );

    expect(response.status).toBe(400);
  });
});
