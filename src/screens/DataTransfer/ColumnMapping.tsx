import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListRow,
  PickerSheet,
  RowGroup,
  Section,
  StatusChip,
  SwitchRow,
  useRecordDisclosure,
} from '../../components';
import { assignField, type ImportLayout, type ImportPreview } from './useImport';

interface ColumnMappingProps {
  preview: ImportPreview;
  onChange(layout: ImportLayout): void;
}

const IGNORED = 'ignored';

export function ColumnMapping({ preview, onChange }: ColumnMappingProps): ReactElement {
  const { t } = useTranslation();
  const { result, layout } = preview;
  const picker = useRecordDisclosure<number>();
  const pickedIndex = picker.record ?? 0;
  const getColumnTitle = (index: number): string =>
    result.columns[index]?.header || t('dataTransfer.import.columnNumber', { number: index + 1 });

  return (
    <Section title={t('dataTransfer.import.columns')} detail={t('dataTransfer.import.tapToChange')}>
      <RowGroup>
        {!result.is_header_recognized && (
          <SwitchRow
            title={t('dataTransfer.import.hasHeader')}
            value={!layout.isHeaderless}
            onChange={hasHeader => onChange({ ...layout, isHeaderless: !hasHeader })}
          />
        )}
        {result.columns.map(({ example, field }, index) => (
          <ListRow
            key={index}
            title={getColumnTitle(index)}
            subtitle={example}
            trailing={
              <StatusChip
                tone={field ? 'green' : 'gray'}
                icon={field ? 'checkmark' : 'remove'}
                label={t(`dataTransfer.fields.${field ?? IGNORED}`)}
              />
            }
            onPress={() => picker.open(index)}
          />
        ))}
      </RowGroup>
      <PickerSheet
        {...picker.sheetProps}
        title={t('dataTransfer.import.pickField', { column: getColumnTitle(pickedIndex) })}
        options={([IGNORED, ...result.available_fields] as const).map(value => ({
          value,
          label: t(`dataTransfer.fields.${value}`),
        }))}
        value={result.columns[pickedIndex]?.field ?? IGNORED}
        onSelect={value =>
          onChange(assignField(preview, pickedIndex, value === IGNORED ? null : value))
        }
      />
    </Section>
  );
}
