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
  /** Set once the rows are stored. */
  outcome: ImportResult | null;
  fileChoice: Submission<[]>;
  layoutChange: Submission<[ImportPreview, ImportLayout]>;
  confirmation: Submission<[ImportPreview]>;
  reset(): void;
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

export function useImport(kind: ImportKind): Import {
  const { files } = useDeviceServices();
  const { uploadFile } = useServerFiles();
  const [file, setFile] = useState<StoredFile | null>(null);
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [outcome, setOutcome] = useState<ImportResult | null>(null);
  useEffect(() => (file ? () => void files.deleteFile(file) : undefined), [files, file]);

  function sendFile(
    source: StoredFile,
    layout: ImportLayout,
    isDryRun: boolean,
  ): Promise<ImportResult> {
    const params = {
      dry_run: isDryRun,
      headerless: layout.isHeaderless,
      columns: layout.fields?.join(','),
    };
    return uploadFile({ url: `/imports/${kind}`, file: source, params });
  }

  async function loadPreview(source: StoredFile, layout: ImportLayout): Promise<void> {
    setPreview({ file: source, layout, result: await sendFile(source, layout, true) });
  }

  const fileChoice = useSubmit(
    async () => {
      const pickedFile = await files.pickSpreadsheet();
      if (!pickedFile) return;
      setFile(pickedFile);
      await loadPreview(pickedFile, { isHeaderless: false });
    },
    { errorDisplay: 'inline' },
  );
  const layoutChange = useSubmit((current: ImportPreview, layout: ImportLayout) =>
    loadPreview(current.file, layout),
  );
  const confirmation = useSubmit(async (current: ImportPreview) =>
    setOutcome(await sendFile(current.file, current.layout, false)),
  );

  function reset(): void {
    setPreview(null);
    setOutcome(null);
  }

  return { preview, outcome, fileChoice, layoutChange, confirmation, reset };
}
