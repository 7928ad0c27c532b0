import type { i18n as I18n } from 'i18next';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** The rules of an email `FormField`. Surrounding spaces, which keyboards add, are allowed. */
export function createEmailRules(i18n: I18n): { validate: (email: string) => true | string } {
  return {
    validate(email) {
      if (email.trim() === '') return i18n.t('auth:emailRequired');
      return EMAIL_PATTERN.test(email.trim()) || i18n.t('auth:emailInvalid');
    },
  };
}
