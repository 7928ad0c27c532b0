import { type AxiosAdapter, type AxiosError, type AxiosInstance, create } from 'axios';

import { type ApiError, isApiError, RequestError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  /** Called when the server refuses the current token, but not a token that has been replaced. */
  onUnauthorized: () => void;
  adapter?: AxiosAdapter;
}

export function formatBearerHeader(token: string): string {
  return `Bearer ${token}`;
}

function parseHttpError({ response, message }: AxiosError): ApiError {
  if (!response) return { code: 'no_connection', message };
  // A response in another shape comes from a proxy or a captive portal, not from the server.
  return isApiError(response.data) ? response.data : { code: 'unavailable', message };
}

/** Creates an axios instance that sends the bearer token and rejects with `RequestError`. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const { baseUrl, getToken, onUnauthorized, adapter } = options;
  const client = create({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    adapter,
    // A captive portal or a maintenance page answers 200 with HTML, which must not pass as data.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  const getAuthorization = (): string | null => {
    const token = getToken();
    return token && formatBearerHeader(token);
  };

  // Synchronous, so that a request carries the token that was current when it was made.
  client.interceptors.request.use(
    (config) => {
      config.headers.Authorization ??= getAuthorization();
      return config;
    },
    null,
    { synchronous: true },
  );

  client.interceptors.response.use(null, (axiosError: AxiosError) => {
    const error = parseHttpError(axiosError);
    const authorization = axiosError.config?.headers.Authorization;
    if (error.code === 'unauthorized' && authorization && authorization === getAuthorization()) {
      onUnauthorized();
    }
    throw new RequestError(error);
  });

  return client;
}
