import { useState } from 'react';
import { useDeviceServices } from '../../device';
import { useServerFiles, useSubmit } from '../../hooks';
import { getLanguage } from '../../i18n';

export type ExportName =
  'customers' | 'parts' | 'invoices' | 'payments' | 'report' | 'archive' | 'import-template';

interface ExportSharing {
  /** Downloads the export in the app's language and opens the share sheet. */
  shareExport(name: ExportName, params?: Record<string, string>): Promise<boolean>;
  /** The export that is being downloaded. */
  pendingName: ExportName | null;
}

const WORKBOOK = {
  extension: 'xlsx',
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
const ARCHIVE = { extension: 'zip', mimeType: 'application/zip' };

export function useShareExport(): ExportSharing {
  const { sharing } = useDeviceServices();
  const { downloadFile } = useServerFiles();
  const [latestName, setLatestName] = useState<ExportName | null>(null);

  const { submit, isSubmitting } = useSubmit(
    async (name: ExportName, params: Record<string, string> = {}) => {
      setLatestName(name);
      const { extension, mimeType } = name === 'archive' ? ARCHIVE : WORKBOOK;
      const file = await downloadFile({
        url: `/exports/${name}`,
        params: { ...params, locale: getLanguage() },
        name: `${['miftah', name, ...Object.values(params)].join('-')}.${extension}`,
        mimeType,
      });
      await sharing.shareFile(file);
    },
  );
  return { shareExport: submit, pendingName: isSubmitting ? latestName : null };
}
