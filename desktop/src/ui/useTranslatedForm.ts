import { useEffect } from 'react';
import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** `useForm` for a page with a language picker. Errors are translated text, so a switch clears them. */
export function useTranslatedForm<Values extends FieldValues>(
  options?: UseFormProps<Values>,
): UseFormReturn<Values> {
  const { language } = useTranslation().i18n;
  const form = useForm(options);
  const { clearErrors } = form;
  useEffect(() => clearErrors(), [clearErrors, language]);
  return form;
}
