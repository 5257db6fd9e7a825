import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice, Screen, SegmentedControl } from '../../components';
import { useHasRole } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { ColumnMapping } from './ColumnMapping';
import { ImportGuide } from './ImportGuide';
import { ImportCounts, ImportExamples, RowErrors } from './ImportResultSections';
import { useImport, type ImportKind } from './useImport';

const STEP_COUNT = 3;
const KINDS = ['customers', 'parts'] as const;
const ROLES_BY_KIND = { customers: 'reception', parts: 'storekeeper' } as const;

export function ImportScreen({ route }: RouteProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasRole = useHasRole();
  const kinds = KINDS.filter(value => hasRole(ROLES_BY_KIND[value]));
  const [kind, setKind] = useState<ImportKind>(route.params?.kind ?? kinds[0] ?? 'customers');
  const { preview, outcome, fileChoice, layoutChange, confirmation, reset } = useImport(kind);
  const title = t(`dataTransfer.import.titles.${kind}`);

  if (outcome) {
    return (
      <Screen
        title={title}
        subtitle={preview?.file.name}
        progress={{ current: 3, total: STEP_COUNT }}
        footer={<Button label={t('common.actions.done')} onPress={navigation.goBack} />}
      >
        <EmptyState
          isCompact
          icon="checkmark-circle-outline"
          tone="green"
          title={t('dataTransfer.import.finished')}
        />
        <ImportCounts kind={kind} result={outcome} />
        <RowErrors result={outcome} />
      </Screen>
    );
  }

  if (preview) {
    const { result } = preview;
    const hasNewRecords = result.created_count + result.created_vehicle_count > 0;
    return (
      <Screen
        title={title}
        subtitle={preview.file.name}
        progress={{ current: 2, total: STEP_COUNT }}
        onBack={confirmation.isSubmitting ? undefined : reset}
        footer={
          <>
            {confirmation.isSubmitting && (
              <Notice
                tone="blue"
                icon="cloud-upload-outline"
                message={t('dataTransfer.import.running')}
              />
            )}
            <Button
              label={t('dataTransfer.import.confirm')}
              isDisabled={!hasNewRecords}
              isLoading={confirmation.isSubmitting || layoutChange.isSubmitting}
              onPress={() => confirmation.submit(preview)}
            />
          </>
        }
      >
        {result.missing_fields.map(field => (
          <Notice
            key={field}
            tone="amber"
            message={t('dataTransfer.import.missingField', {
              field: t(`dataTransfer.fields.${field}`),
            })}
          />
        ))}
        {result.missing_fields.length === 0 && <ImportCounts kind={kind} result={result} />}
        <ColumnMapping
          preview={preview}
          onChange={layout => layoutChange.submit(preview, layout)}
        />
        <ImportExamples kind={kind} result={result} />
        <RowErrors result={result} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      progress={{ current: 1, total: STEP_COUNT }}
      footer={
        <Button
          icon="document-attach-outline"
          label={t('dataTransfer.import.chooseFile')}
          isLoading={fileChoice.isSubmitting}
          onPress={() => fileChoice.submit()}
        />
      }
    >
      {kinds.length > 1 && (
        <SegmentedControl
          options={kinds.map(value => ({ value, label: t(`dataTransfer.names.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      {fileChoice.errorMessage && <Notice tone="red" message={fileChoice.errorMessage} />}
      <ImportGuide kind={kind} />
    </Screen>
  );
}
