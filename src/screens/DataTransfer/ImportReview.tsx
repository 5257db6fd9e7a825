import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { ColumnMapping } from './ColumnMapping';
import { ImportCounts, ImportExamples, RowErrors } from './ImportResultSections';
import { hasNewRecords, type ImportKind, type ImportLayout, type ImportPreview } from './useImport';

interface ImportReviewProps {
  kind: ImportKind;
  preview: ImportPreview;
  onLayoutChange(layout: ImportLayout): void;
}

export function ImportReview({ kind, preview, onLayoutChange }: ImportReviewProps): ReactElement {
  const { t } = useTranslation();
  const { result } = preview;
  return (
    <>
      {result.missing_fields.map(field => (
        <Notice
          key={field}
          tone="amber"
          message={t('dataTransfer.import.missingField', {
            field: t(`dataTransfer.fields.${field}`),
          })}
        />
      ))}
      {result.missing_fields.length === 0 && (
        <>
          {!hasNewRecords(result) && <Notice message={t('dataTransfer.import.nothingNew')} />}
          <ImportCounts kind={kind} result={result} />
        </>
      )}
      <ColumnMapping preview={preview} onChange={onLayoutChange} />
      <RowErrors result={result} />
      <ImportExamples kind={kind} result={result} />
    </>
  );
}
