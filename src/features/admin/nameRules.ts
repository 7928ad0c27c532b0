import type { i18n as I18n } from 'i18next';

const MAX_NAME_LENGTH = 80;

/** The rules of a `FormField` for a person's, workstation's or account's name. */
export function createNameRules(i18n: I18n): { validate: (name: string) => true | string } {
  return {
    validate(name) {
      const length = [...name.trim()].length;
      if (length === 0) return i18n.t('admin:name.required');
      return length <= MAX_NAME_LENGTH || i18n.t('admin:name.tooLong', { max: MAX_NAME_LENGTH });
    },
  };
}
