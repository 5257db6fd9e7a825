import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../../components';
import { useFormatters } from '../../hooks';
import { joinDetails } from '../../utils';
import { VehicleCard } from '../Customers/VehicleCard';
import { CheckInPhotos } from './CheckInPhotos';
import { DamageEditor } from './DamageEditor';
import { detailsSchema, getCustomerName, getVehicleDetails, type StepProps } from './draft';
import { StepScreen } from './StepScreen';

interface ConditionStepProps extends StepProps {
  /** Shown above the save button. */
  refusal: ReactNode;
  isSaving: boolean;
  onSave: () => void;
}

export function ConditionStep({
  draft,
  updateDraft,
  notice,
  refusal,
  isSaving,
  onSave,
}: ConditionStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatOdometer } = useFormatters();
  const { odometer } = detailsSchema.parse(draft.details);

  return (
    <StepScreen
      name="condition"
      footer={
        <>
          {refusal}
          <Button label={t('checkIn.save')} isLoading={isSaving} onPress={onSave} />
        </>
      }
    >
      {notice}
      <VehicleCard
        vehicle={getVehicleDetails(draft)}
        subtitle={joinDetails(getCustomerName(draft), formatOdometer(odometer))}
      />
      <Section title={t('checkIn.damage.title')} detail={t('checkIn.damage.hint')}>
        <DamageEditor
          marks={draft.damageMarks}
          onChange={damageMarks => updateDraft({ damageMarks })}
        />
      </Section>
      <CheckInPhotos draft={draft} updateDraft={updateDraft} />
    </StepScreen>
  );
}
