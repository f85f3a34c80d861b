import { HttpsError, type HttpsFunction, type Request } from 'firebase-functions/https';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

import { type LoginCallback, type LoginRequest, loginRequestSchema } from '@core/api/login';

import { parseRequest } from '../common/callable';
import type { BaseDependencies } from '../common/dependencies';

import { issueLoginCode } from './login-codes';

type Response = Parameters<HttpsFunction>[1];

export interface LoginConfig {
  /** The Firebase project's web API key, which is public. */
  apiKey: string;
  /** The only URIs to which a login code is sent. */
  redirectUris: string[];
  /** Holds the build of `login-page/`. */
  pageDirectory: string;
}

export interface LoginDependencies extends BaseDependencies {
  loginConfig: LoginConfig;
}

const SECURITY_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "script-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'strict-origin',
};

const codeRequestSchema = z.object({ idToken: z.string().min(1) });

function parseLoginRequest({ redirectUris }: LoginConfig, query: unknown): LoginRequest {
  const loginRequest = parseRequest(loginRequestSchema, query);
  if (!redirectUris.includes(loginRequest.redirectUri)) {
    throw new HttpsError('invalid-argument', 'redirectUri is not in the allow list');
  }
  return loginRequest;
}

function sendAsset({ pageDirectory }: LoginConfig, fileName: string, response: Response): void {
  // Every deployment has the same file times, so revalidation could keep an outdated file.
  const options = { root: pageDirectory, etag: false, lastModified: false, maxAge: '5m' };
  response.sendFile(fileName, options, (error) => {
    if (error && !response.headersSent) response.sendStatus(404);
  });
}

async function renderPage(
  { apiKey, pageDirectory }: LoginConfig,
  { language }: LoginRequest,
): Promise<string> {
  const template = await readFile(path.join(pageDirectory, 'index.html'), 'utf8');
  return template.replace('%LANGUAGE%', language).replace('%API_KEY%', apiKey);
}

async function createRedirectUrl(
  dependencies: LoginDependencies,
  loginRequest: LoginRequest,
  body: unknown,
): Promise<string> {
  const { idToken } = parseRequest(codeRequestSchema, body);
  const code = await issueLoginCode(dependencies, idToken, loginRequest.codeChallenge);
  const callback: LoginCallback = { code, state: loginRequest.state };
  return `${loginRequest.redirectUri}?${new URLSearchParams(callback)}`;
}

/**
 * GET serves the hosted login page, and POST to the same URL exchanges its ID token for the redirect
 * to the app. Assets are named in the query, because the function's path differs between hosts.
 */
export async function handleLoginRequest(
  dependencies: LoginDependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const { loginConfig } = dependencies;
  if (typeof request.query.asset === 'string' && request.query.asset !== '') {
    return sendAsset(loginConfig, request.query.asset, response);
  }

  response.set(SECURITY_HEADERS);
  try {
    const loginRequest = parseLoginRequest(loginConfig, request.query);
    if (request.method === 'POST') {
      response.json({
        redirectUrl: await createRedirectUrl(dependencies, loginRequest, request.body),
      });
    } else {
      response.send(await renderPage(loginConfig, loginRequest));
    }
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    response.status(error.httpErrorCode.status).json({ error });
  }
}
