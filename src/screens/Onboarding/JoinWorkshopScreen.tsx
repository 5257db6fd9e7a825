import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, ListRow, RowGroup, Screen, showToast } from '../../components';
import { FormTextField, useZodForm } from '../../forms';
import { useSessionActions, useSubmit } from '../../hooks';
import { i18n } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useJoinWorkshopMutation } from '../../services/api/generated';
import { normalizeSearchText } from '../../utils';
import { Intro } from '../Auth/Intro';
import { useFieldRefusal } from '../Auth/useFieldRefusal';

/** Those of a customer's link code and of a workshop code. */
const CODE_LENGTHS = [6, 8];

const joinSchema = z.object({
  code: z.string().refine(code => CODE_LENGTHS.includes(normalizeSearchText(code).length), {
    error: () => i18n.t('onboarding.join.invalidLength'),
  }),
});

export function JoinWorkshopScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { reloadAccount, chooseMode } = useSessionActions();
  const [joinWorkshop] = useJoinWorkshopMutation();
  const form = useZodForm(joinSchema, { code: '' });
  const onError = useFieldRefusal(form, 'code', ['invalid_join_code', 'already_member']);

  const { submit, isSubmitting } = useSubmit(
    async (joinRequest: z.output<typeof joinSchema>) => {
      const { kind, workshop_name: name } = await joinWorkshop({ joinRequest }).unwrap();
      await reloadAccount();
      if (kind === 'customer') chooseMode({ mode: 'customer' });
      showToast(t(`onboarding.join.success.${kind}`, { name }));
      navigation.popToTop();
    },
    { form, onError },
  );
  const sendCode = form.handleSubmit(submit);

  return (
    <Screen
      title={t('onboarding.join.title')}
      footer={
        <Button label={t('onboarding.join.submit')} isLoading={isSubmitting} onPress={sendCode} />
      }
    >
      <Intro
        icon="key-outline"
        title={t('onboarding.join.heading')}
        message={t('onboarding.join.message')}
      />
      <FormTextField
        form={form}
        name="code"
        kind="code"
        isLarge
        isCentered
        label={t('onboarding.join.code')}
        onSubmit={sendCode}
      />
      <RowGroup>
        <ListRow
          icon="construct-outline"
          tone="teal"
          title={t('onboarding.join.staffTitle')}
          subtitle={t('onboarding.join.staffDescription')}
        />
        <ListRow
          icon="car-sport-outline"
          tone="amber"
          title={t('onboarding.join.customerTitle')}
          subtitle={t('onboarding.join.customerDescription')}
        />
      </RowGroup>
    </Screen>
  );
}
