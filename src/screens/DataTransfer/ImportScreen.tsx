import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  SegmentedControl,
  type ScreenHeaderProps,
} from '../../components';
import { useHasRole } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import { ImportGuide } from './ImportGuide';
import { ImportProgressCard } from './ImportProgressCard';
import { ImportCounts, RowErrors } from './ImportResultSections';
import { ImportReview } from './ImportReview';
import { hasNewRecords, useImport, type ImportKind } from './useImport';

const STEP_COUNT = 3;
const KINDS = ['customers', 'parts'] as const;
const ROLES_BY_KIND = { customers: 'reception', parts: 'storekeeper' } as const;

export function ImportScreen({ route }: RouteProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasRole = useHasRole();
  const kinds = KINDS.filter(value => hasRole(ROLES_BY_KIND[value]));
  const [kind, setKind] = useState<ImportKind>(route.params?.kind ?? kinds[0] ?? 'customers');
  const { preview, progressKey, outcome, fileChoice, layoutChange, confirmation, closePreview } =
    useImport(kind);
  const getHeaderProps = (step: number): ScreenHeaderProps => ({
    title: t(`dataTransfer.import.titles.${kind}`),
    subtitle: preview?.file.name,
    progress: { current: step, total: STEP_COUNT },
  });

  if (outcome) {
    return (
      <Screen
        key="outcome"
        {...getHeaderProps(3)}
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

  if (progressKey) {
    return (
      <Screen key="progress" {...getHeaderProps(3)}>
        <EmptyState
          icon="cloud-upload-outline"
          title={t('dataTransfer.progress.title')}
          message={t('dataTransfer.progress.message')}
        />
        <ImportProgressCard progressKey={progressKey} />
      </Screen>
    );
  }

  if (preview) {
    const { result } = preview;
    const action =
      hasNewRecords(result) || result.missing_fields.length > 0
        ? {
            label: t('dataTransfer.import.confirm'),
            isDisabled: !hasNewRecords(result),
            onPress: () => confirmation.submit(preview),
          }
        : { label: t('dataTransfer.import.chooseOtherFile'), onPress: () => fileChoice.submit() };
    return (
      <Screen
        key="preview"
        {...getHeaderProps(2)}
        onBack={closePreview}
        footer={<Button {...action} isLoading={layoutChange.isSubmitting} />}
      >
        <ImportReview
          kind={kind}
          preview={preview}
          onLayoutChange={layout => layoutChange.submit(preview, layout)}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...getHeaderProps(1)}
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
