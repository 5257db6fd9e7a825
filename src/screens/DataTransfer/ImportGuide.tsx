import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListRow, RowGroup } from '../../components';
import type { ImportKind } from './useImport';
import { useShareExport } from './useShareExport';

export function ImportGuide({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  const { shareExport, pendingName } = useShareExport();
  return (
    <>
      <EmptyState
        isCompact
        icon={kind === 'customers' ? 'people-outline' : 'cube-outline'}
        title={t(`dataTransfer.guide.${kind}.title`)}
        message={t(`dataTransfer.guide.${kind}.message`)}
      />
      <RowGroup>
        <ListRow
          icon="grid-outline"
          tone="green"
          title={t('dataTransfer.guide.format')}
          subtitle={t('dataTransfer.guide.formatDetail')}
        />
        <ListRow
          icon="eye-outline"
          tone="blue"
          title={t('dataTransfer.guide.preview')}
          subtitle={t('dataTransfer.guide.previewDetail')}
        />
        <ListRow
          icon="copy-outline"
          tone="violet"
          title={t('dataTransfer.guide.repeat')}
          subtitle={t('dataTransfer.guide.repeatDetail')}
        />
      </RowGroup>
      <Button
        variant="outline"
        icon="download-outline"
        label={t('dataTransfer.guide.template')}
        isLoading={pendingName !== null}
        onPress={() => shareExport('import-template', { kind })}
      />
    </>
  );
}
