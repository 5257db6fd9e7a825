import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText, Card, Section, Stack, useDisclosure } from '../../components';
import { FormSheet } from '../../components/data';
import { FormTextField, noteSchema } from '../../forms';
import { useFormatters, useHasRole } from '../../hooks';
import { useAddWorkOrderNoteMutation, type WorkOrderDetail } from '../../services/api/generated';
import { joinDetails } from '../../utils';

const orderNoteSchema = z.object({ body: noteSchema() });

export function OrderNotes({ order }: { order: WorkOrderDetail }): ReactElement {
  const { t } = useTranslation();
  const hasRole = useHasRole();
  const { formatDateTime } = useFormatters();
  const sheet = useDisclosure();
  const [addNote] = useAddWorkOrderNoteMutation();
  const addAction = {
    label: t('common.actions.add'),
    accessibilityLabel: t('workOrders.notes.add'),
    onPress: sheet.open,
  };

  return (
    <Section
      title={t('workOrders.notes.title')}
      action={hasRole('reception', 'technician') ? addAction : undefined}
    >
      <Card>
        {order.notes.map(note => (
          <Stack key={note.id} gap="none">
            <AppText selectable>{note.body}</AppText>
            <AppText variant="caption" tone="secondary">
              {joinDetails(note.author_name, formatDateTime(note.created_at))}
            </AppText>
          </Stack>
        ))}
        {order.notes.length === 0 && (
          <AppText tone="secondary">{t('workOrders.notes.empty')}</AppText>
        )}
      </Card>
      <FormSheet
        {...sheet.sheetProps}
        title={t('workOrders.notes.add')}
        schema={orderNoteSchema}
        defaultValues={{ body: '' }}
        submitLabel={t('common.actions.save')}
        onSubmit={newWorkOrderNote => addNote({ id: order.id, newWorkOrderNote }).unwrap()}
      >
        {form => (
          <FormTextField
            form={form}
            name="body"
            kind="multiline"
            autoFocus
            label={t('common.labels.note')}
            hint={t('workOrders.notes.hint')}
          />
        )}
      </FormSheet>
    </Section>
  );
}
