import MockAdapter from 'axios-mock-adapter';

import { i18n } from '@/i18n';

import { isRetryableError } from '../errors';
import { getErrorMessage } from '../getErrorMessage';
import { createHttpClient } from '../httpClient';

const UNAUTHORIZED = { code: 'unauthorized', message: 'token is revoked' };

function createClient() {
  const session = { token: 'token-1' };
  const onUnauthorized = jest.fn();
  const http = createHttpClient({
    baseUrl: 'http://127.0.0.1',
    getToken: () => session.token,
    onUnauthorized,
  });
  return { http, mock: new MockAdapter(http), session, onUnauthorized };
}

it('sends the token that was current when the request was made', async () => {
  const { http, mock, session } = createClient();
  mock.onGet('/session').reply(200);

  const request = http.get('/session');
  session.token = 'token-2';
  await request;

  expect(mock.history.get[0]?.headers?.Authorization).toBe('Bearer token-1');
});

it('reports a 401 for the current token', async () => {
  const { http, mock, onUnauthorized } = createClient();
  mock.onGet('/session').reply(401, UNAUTHORIZED);

  await expect(http.get('/session')).rejects.toMatchObject({ code: 'unauthorized' });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

it('ignores a 401 for a token that has been replaced', async () => {
  const { http, mock, session, onUnauthorized } = createClient();
  mock.onGet('/session').reply(401, UNAUTHORIZED);

  const request = http.get('/session');
  session.token = 'token-2';
  await expect(request).rejects.toMatchObject({ code: 'unauthorized' });

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it("rejects a captive portal's page", async () => {
  const { http, mock } = createClient();
  mock.onGet('/session').reply(200, '<html>Sign in to Wi-Fi</html>');

  expect(isRetryableError(await http.get('/session').catch((error) => error))).toBe(true);
});

describe('getErrorMessage', () => {
  it.each([
    ['/timeout', 'No connection'],
    ['/expired', 'Code expired — refresh it on the desktop'],
    ['/proxy', "The server isn't available right now. Try again in a moment."],
    ['/new-code', 'Something went wrong. Try again.'],
  ])('describes the failure of %s', async (url, expected) => {
    const { http, mock } = createClient();
    mock.onGet('/timeout').timeout();
    mock.onGet('/expired').reply(410, { code: 'check_in_code_expired', message: 'code is used' });
    mock.onGet('/proxy').reply(502, '<html>Bad Gateway</html>');
    mock.onGet('/new-code').reply(400, { code: 'added_later', message: 'raw text' });

    expect(getErrorMessage(await http.get(url).catch((error) => error), i18n)).toBe(expected);
  });

  it('hides the text of an exception', () => {
    expect(getErrorMessage(new TypeError('x is undefined'), i18n)).toBe(
      'Something went wrong. Try again.',
    );
  });
});
