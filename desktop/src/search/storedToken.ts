const TOKEN_KEY = 'packreel.search.token';

export function loadToken(): string | null {
  return sessionStorage.getItem(TOKEN_KEY) ?? localStorage.getItem(TOKEN_KEY);
}

/** A token that isn't remembered ends with the tab, since a workstation's PC is shared. */
export function saveToken(token: string, isRemembered: boolean): void {
  (isRemembered ? localStorage : sessionStorage).setItem(TOKEN_KEY, token);
}

export function clearToken(): void {
  sessionStorage.removeItem(TOKEN_KEY);
  localStorage.removeItem(TOKEN_KEY);
}
