/** Validates the value of `EXPO_PUBLIC_API_URL` and returns it without a trailing slash. */
export function parseApiUrl(value: string | undefined, options: { allowsHttp: boolean }): string {
  const apiUrl = value?.trim().replace(/\/+$/, '') ?? '';
  const pattern = options.allowsHttp ? /^https?:\/\/[^\s/?#]+$/i : /^https:\/\/[^\s/?#]+$/i;
  if (!pattern.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an origin such as https://packreel.example.com, got "${apiUrl}"`,
    );
  }
  return apiUrl;
}
