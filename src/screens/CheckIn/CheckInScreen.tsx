import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, showToast } from '../../components';
import { DiscardGuard } from '../../forms';
import { useSubmit, useWriteQueue } from '../../hooks';
import { useAppNavigation, useCanOpen, type RouteProps } from '../../navigation';
import type { ApiError } from '../../services/api/errors';
import { ConditionStep } from './ConditionStep';
import { DetailsStep } from './DetailsStep';
import { getPreviousStep, hasInput, type CheckInDraft } from './draft';
import { DraftLoader } from './DraftLoader';
import { OpenOrderNotice } from './OpenOrderNotice';
import { RegistrationStep } from './RegistrationStep';
import { SearchStep } from './SearchStep';
import { useCheckInDraft } from './useCheckInDraft';
import { buildCheckInWrite, buildPhotoWrites } from './writes';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function CheckInScreen({ route }: RouteProps<'CheckIn'>): ReactElement {
  const { t } = useTranslation();
  const params = route.params ?? {};
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const { sendOrQueue, queue } = useWriteQueue();
  const { draft, isRestored, startDraft, updateDraft, clearStoredDraft, discardDraft } =
    useCheckInDraft(params.queuedWriteId);
  const [openOrderRefusal, setOpenOrderRefusal] = useState<ApiError>();

  async function saveCheckIn(completeDraft: CheckInDraft): Promise<void> {
    const outcome = await sendOrQueue(buildCheckInWrite(completeDraft, new Date().toISOString()));
    await Promise.all(buildPhotoWrites(completeDraft).map(queue));
    clearStoredDraft();
    showToast(t(`checkIn.outcomes.${outcome}`), outcome === 'sent' ? 'success' : 'info');
    if (outcome === 'sent' && canOpen('WorkOrderDetail')) {
      navigation.replace('WorkOrderDetail', { workOrderId: completeDraft.workOrderId });
    } else {
      navigation.goBack();
    }
  }
  const { submit, isSubmitting } = useSubmit(saveCheckIn, {
    onError: error => {
      const hasOpenOrder = error.code === 'vehicle_has_open_order';
      setOpenOrderRefusal(hasOpenOrder ? error : undefined);
      return hasOpenOrder;
    },
  });

  // The header's button, Android's back button and the iOS swipe all go back one step.
  const previousStep = draft && getPreviousStep(draft);
  usePreventRemove(Boolean(previousStep) && !isSubmitting, ({ data: { action } }) => {
    setOpenOrderRefusal(undefined);
    if (previousStep && BACK_ACTION_TYPES.includes(action.type))
      updateDraft({ step: previousStep });
    else navigation.dispatch(action);
  });

  if (!draft) return <DraftLoader params={params} onLoaded={startDraft} />;

  const restartCheckIn = (): void => {
    discardDraft();
    startDraft(undefined);
  };
  const notice = isRestored && (
    <Notice
      icon="time-outline"
      message={t('checkIn.restored')}
      action={{ label: t('checkIn.startOver'), onPress: restartCheckIn }}
    />
  );
  const stepProps = { draft, updateDraft, notice };
  const { work_order_id: openOrderId, number: openOrderNumber = '' } =
    openOrderRefusal?.params ?? {};

  return (
    <>
      {draft.step === 'search' && <SearchStep {...stepProps} />}
      {draft.step === 'registration' && <RegistrationStep {...stepProps} />}
      {draft.step === 'details' && <DetailsStep {...stepProps} />}
      {draft.step === 'condition' && (
        <ConditionStep
          {...stepProps}
          refusal={
            openOrderId && (
              <OpenOrderNotice tone="red" workOrderId={openOrderId} number={openOrderNumber} />
            )
          }
          isSaving={isSubmitting}
          onSave={() => submit(draft)}
        />
      )}
      <DiscardGuard
        isDirty={!previousStep && hasInput(draft) && !isSubmitting}
        onDiscard={discardDraft}
      />
    </>
  );
}
