import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from './BrandHeader';
import { Card } from './Card';
import styles from './FormPage.module.css';

interface FormPageProps {
  title: string;
  description?: string;
  /** Links below the card. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A page with one centered card, for signing in and other single tasks. */
export function FormPage({ title, description, footer, children }: FormPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <div className={styles.page}>
      <title>{`${title} · ${t('appName')}`}</title>
      <BrandHeader />
      <main className={styles.main}>
        <Card className={styles.card}>
          <div className={styles.heading}>
            <h1>{title}</h1>
            {description && <p className={styles.description}>{description}</p>}
          </div>
          {children}
        </Card>
        {footer}
      </main>
    </div>
  );
}

/** Stacks fields and buttons. Validation messages come from the fields, not from the browser. */
export function Form(props: Omit<ComponentProps<'form'>, 'className'>): ReactElement {
  return <form noValidate className={styles.form} {...props} />;
}
