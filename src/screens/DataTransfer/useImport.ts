import { useEffect, useState } from 'react';
import { useDeviceServices, type StoredFile } from '../../device';
import { useServerFiles, useSubmit, type Submission } from '../../hooks';
import type { ImportField, ImportResult } from '../../services/api/generated';

export type ImportKind = 'customers' | 'parts';

/** The user's corrections to how the server read the file. */
export interface ImportLayout {
  fields?: (ImportField | null)[];
  isHeaderless: boolean;
}

export interface ImportPreview {
  file: StoredFile;
  layout: ImportLayout;
  result: ImportResult;
}

interface Import {
  preview: ImportPreview | null;
  /** Identifies the running import to the progress endpoint. */
  progressKey: string | null;
  /** Set once the rows are stored. */
  outcome: ImportResult | null;
  fileChoice: Submission<[]>;
  layoutChange: Submission<[ImportPreview, ImportLayout]>;
  confirmation: Submission<[ImportPreview]>;
  closePreview(): void;
}

/** Gives `field` to the column at `columnIndex`, and takes it from any other. */
export function assignField(
  { result, layout }: ImportPreview,
  columnIndex: number,
  field: ImportField | null,
): ImportLayout {
  const fields = result.columns.map((column, index) => {
    if (index === columnIndex) return field;
    return column.field === field ? null : (column.field ?? null);
  });
  return { ...layout, fields };
}

export function hasNewRecords(result: ImportResult): boolean {
  return result.created_count + result.created_vehicle_count > 0;
}

export function useImport(kind: ImportKind): Import {
  const { crypto, files } = useDeviceServices();
  const { uploadFile } = useServerFiles();
  const [file, setFile] = useState<StoredFile | null>(null);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [progressKey, setProgressKey] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<ImportResult | null>(null);
  useEffect(() => (file ? () => void files.deleteFile(file) : undefined), [files, file]);

  function sendFile(
    source: StoredFile,
    layout: ImportLayout,
    options: { dry_run: true } | { progress_key: string },
  ): Promise<ImportResult> {
    const params = {
      ...options,
      headerless: layout.isHeaderless,
      columns: layout.fields?.join(','),
    };
    return uploadFile({ url: `/imports/${kind}`, file: source, params });
  }

  async function loadPreview(source: StoredFile, layout: ImportLayout): Promise<void> {
    const result = await sendFile(source, layout, { dry_run: true });
    setPreview({ file: source, layout, result });
  }

  const fileChoice = useSubmit(
    async () => {
      const pickedFile = await files.pickSpreadsheet();
      if (!pickedFile) return;
      setPreview(null);
      setFile(pickedFile);
      await loadPreview(pickedFile, { isHeaderless: false });
    },
    { errorDisplay: 'inline' },
  );
  const layoutChange = useSubmit((current: ImportPreview, layout: ImportLayout) =>
    loadPreview(current.file, layout),
  );
  const confirmation = useSubmit(async (current: ImportPreview) => {
    const key = crypto.generateUuid();
    setProgressKey(key);
    setOutcome(await sendFile(current.file, current.layout, { progress_key: key }));
  });

  return {
    preview,
    progressKey: confirmation.isSubmitting ? progressKey : null,
    outcome,
    fileChoice,
    layoutChange,
    confirmation,
    closePreview: () => setPreview(null),
  };
}
