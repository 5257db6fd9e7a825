import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components';
import { FormSheet } from '../../components/data';
import { FormTextField, noteSchema } from '../../forms';

interface ReasonSheetProps {
  isVisible: boolean;
  onClose(): void;
  title: string;
  /** The consequence. */
  subtitle: string;
  submitLabel: string;
  successMessage: string;
  onSubmit(values: { reason: string }): Promise<unknown>;
  children?: ReactNode;
}

const reasonSchema = z.object({ reason: noteSchema() });

/** Confirms a destructive action that needs a reason. */
export function ReasonSheet({ subtitle, children, ...sheetProps }: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet {...sheetProps} isDestructive schema={reasonSchema} defaultValues={{ reason: '' }}>
      {form => (
        <>
          <AppText tone="secondary">{subtitle}</AppText>
          {children}
          <FormTextField
            form={form}
            name="reason"
            kind="multiline"
            label={t('common.labels.reason')}
          />
        </>
      )}
    </FormSheet>
  );
}
