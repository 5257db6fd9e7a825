import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../components';
import { limits } from '../../constants';
import type { DamageMark } from '../../services/api/generated';
import { DamageTypeButtons } from './DamageTypeButtons';

interface DamageMarkSheetProps {
  isVisible: boolean;
  onClose: () => void;
  mark: DamageMark | undefined;
  number: number;
  /** Receives each change at once, so closing the sheet loses nothing. */
  onChange: (changes: Partial<DamageMark>) => void;
}

export function DamageMarkSheet({
  mark,
  number,
  onChange,
  ...sheetProps
}: DamageMarkSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      title={t('checkIn.damage.markTitle', { number })}
      subtitle={mark && t(`common.vehicleViews.${mark.view}`)}
      footer={<Button label={t('common.actions.done')} onPress={sheetProps.onClose} />}
    >
      <DamageTypeButtons value={mark?.type} onChange={type => onChange({ type })} />
      <TextField
        label={t('common.labels.note')}
        isOptional
        placeholder={t('checkIn.damage.notePlaceholder')}
        maxLength={limits.noteLength}
        returnKeyType="done"
        value={mark?.note ?? ''}
        onChangeText={note => onChange({ note })}
        onSubmitEditing={sheetProps.onClose}
      />
    </Sheet>
  );
}
