import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Sheet, type Disclosure } from '../../components';

type FinishSheetProps = Disclosure['sheetProps'] & {
  unratedCount: number;
  /** `unratedRating` is given to the unrated items; without it they stay unrated. */
  onFinish(unratedRating?: 'ok'): void;
};

/** Asks what becomes of the unrated items of an inspection that is being finished. */
export function FinishSheet({
  unratedCount,
  onFinish,
  ...sheetProps
}: FinishSheetProps): ReactElement {
  const { t } = useTranslation();

  function finishInspection(unratedRating?: 'ok'): void {
    sheetProps.onClose();
    onFinish(unratedRating);
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('inspection.unratedTitle', { count: unratedCount })}
      footer={
        <>
          <Button
            icon="checkmark-done"
            label={t('inspection.finishWithRestOk')}
            onPress={() => finishInspection('ok')}
          />
          <Button
            variant="outline"
            label={t('inspection.finishAnyway')}
            onPress={() => finishInspection()}
          />
        </>
      }
    >
      <AppText tone="secondary">{t('inspection.unratedMessage')}</AppText>
    </Sheet>
  );
}
