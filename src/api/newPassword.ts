import type { i18n as I18n } from 'i18next';

import { toApiError } from './errors';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

/** The react-hook-form rules of a new password. The server also refuses a guessable one. */
export function createNewPasswordRules(i18n: I18n): {
  validate: (password: string) => true | string;
} {
  return {
    validate(password) {
      const length = [...password].length;
      if (length < MIN_PASSWORD_LENGTH) return i18n.t('common:newPassword.tooShort');
      return length <= MAX_PASSWORD_LENGTH || i18n.t('common:newPassword.tooLong');
    },
  };
}

export function isNewPasswordError(error: unknown): boolean {
  return ['password_too_weak', 'password_unchanged'].includes(toApiError(error).code);
}
