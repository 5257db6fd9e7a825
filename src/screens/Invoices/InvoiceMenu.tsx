import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, useDisclosure } from '../../components';
import { useDeviceServices } from '../../device';
import { useServerFiles, useSubmit } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import type { Invoice } from '../../services/api/generated';
import { buildInvoiceMessage } from './customerMessages';
import { useCustomerMessages } from './useCustomerMessages';
import { VoidInvoiceSheet } from './VoidInvoiceSheet';

interface InvoiceMenuProps {
  isVisible: boolean;
  onClose(): void;
  invoice: Invoice;
  onPrint(): void;
}

export function InvoiceMenu({ invoice, onPrint, ...sheetProps }: InvoiceMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sharing } = useDeviceServices();
  const { downloadFile } = useServerFiles();
  const { shareCustomerMessage } = useCustomerMessages();
  const voidSheet = useDisclosure();
  const { submit: shareXml } = useSubmit(async () => {
    const url = `/invoices/${invoice.id}/xml`;
    const name = `${invoice.number}.xml`;
    await sharing.shareFile(await downloadFile({ url, name, mimeType: 'application/xml' }));
  });
  const isStanding = invoice.kind !== 'credit_note' && invoice.status !== 'void';

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={invoice.number}
        subtitle={invoice.customer_name}
        actions={[
          { icon: 'print-outline', label: t('common.actions.print'), onPress: onPrint },
          isStanding && {
            icon: 'chatbubble-outline',
            label: t(`invoices.detail.${invoice.is_overdue ? 'sendReminder' : 'sendMessage'}`),
            description: t('invoices.detail.messageHint'),
            onPress: () => shareCustomerMessage(buildInvoiceMessage(invoice)),
          },
          {
            icon: 'document-text-outline',
            label: t('invoices.detail.statement'),
            onPress: () =>
              navigation.navigate('CustomerStatement', { customerId: invoice.customer_id }),
          },
          Boolean(invoice.qr_payload) && {
            icon: 'code-slash-outline',
            label: t('invoices.detail.shareXml'),
            description: t('invoices.detail.xmlHint'),
            onPress: () => shareXml(),
          },
          isStanding && {
            icon: 'ban-outline',
            label: t('invoices.void.action'),
            description: t('invoices.void.hint'),
            isDestructive: true,
            onPress: voidSheet.open,
          },
        ]}
      />
      <VoidInvoiceSheet {...voidSheet.sheetProps} invoice={invoice} />
    </>
  );
}
