import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceButtons, DAMAGE_TYPE_TONES } from '../../components';
import type { DamageType } from '../../services/api/generated';

const DAMAGE_TYPES: DamageType[] = ['scratch', 'dent', 'crack', 'missing'];

interface DamageTypeButtonsProps {
  value: DamageType | undefined;
  onChange: (type: DamageType) => void;
}

export function DamageTypeButtons(selectionProps: DamageTypeButtonsProps): ReactElement {
  const { t } = useTranslation();
  const options = DAMAGE_TYPES.map(type => ({
    value: type,
    label: t(`common.damageTypes.${type}`),
    tone: DAMAGE_TYPE_TONES[type],
  }));
  return (
    <ChoiceButtons
      {...selectionProps}
      options={options}
      accessibilityLabel={t('checkIn.damage.type')}
    />
  );
}
