import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  Row,
  Screen,
  Section,
  StatusChip,
  Summary,
} from '../../components';
import { QueryScreen } from '../../components/data';
import {
  amountSchema,
  DiscardGuard,
  FormMoneyField,
  optional,
  pickChangedFields,
  useZodForm,
} from '../../forms';
import { useCurrencyFormat, useSubmit } from '../../hooks';
import { useAppNavigation, type RouteProps } from '../../navigation';
import {
  useGetMembershipQuery,
  useUpdateMembershipMutation,
  type Membership,
  type MembershipUpdate,
  type Role,
} from '../../services/api/generated';
import { RemoveMemberButton } from './RemoveMemberButton';
import { RoleSwitches } from './RoleSwitches';

function MemberForm({ member }: { member: Membership }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currencyFormat = useCurrencyFormat();
  const [updateMembership] = useUpdateMembershipMutation();
  const [isRemoved, setIsRemoved] = useState(false);
  const isPending = member.status === 'pending';

  const schema = z.object({
    roles: z.array(z.custom<Role>()).min(1, t('team.roleRequired')),
    monthly_base: optional(amountSchema(currencyFormat.minorUnits)),
  });
  const form = useZodForm(schema, { roles: member.roles, monthly_base: member.monthly_base ?? '' });
  const { field, fieldState } = useController({ control: form.control, name: 'roles' });

  const { submit, isSubmitting } = useSubmit(
    async (values: MembershipUpdate) => {
      const membershipUpdate = pickChangedFields(form, values);
      await updateMembership({ id: member.id, membershipUpdate }).unwrap();
      navigation.goBack();
    },
    { form, successMessage: t(isPending ? 'team.approved' : 'common.states.saved') },
  );
  const saveMember = form.handleSubmit(submit);

  // Leaves one render after the removal, when the discard guard is off.
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  const removeButton = <RemoveMemberButton member={member} onRemoved={() => setIsRemoved(true)} />;

  return (
    <Screen
      title={t(isPending ? 'team.request' : 'team.member')}
      footer={
        <Row>
          {isPending && removeButton}
          <Button
            flex
            label={t(isPending ? 'team.approve' : 'common.actions.save')}
            isLoading={isSubmitting}
            onPress={saveMember}
          />
        </Row>
      }
    >
      <Card>
        <Summary
          leading={<Avatar name={member.display_name} size={52} />}
          title={member.display_name}
          subtitle={member.email}
        />
        {isPending && !member.email_verified && (
          <Row>
            <StatusChip icon="mail-unread-outline" label={t('team.emailNotVerified')} />
          </Row>
        )}
      </Card>
      <Section title={t('team.roles')} detail={t('team.rolesHint')}>
        <RoleSwitches
          roles={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      </Section>
      <FormMoneyField
        {...currencyFormat}
        form={form}
        name="monthly_base"
        isOptional
        label={t('team.basePay')}
        hint={t('team.basePayHint')}
        onSubmit={saveMember}
      />
      {!isPending && removeButton}
      <DiscardGuard isDirty={form.formState.isDirty && !isSubmitting && !isRemoved} />
    </Screen>
  );
}

export function TeamMemberScreen({ route }: RouteProps<'TeamMember'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetMembershipQuery({ id: route.params.membershipId });
  return (
    <QueryScreen title={t('team.member')} query={query} requiresFreshData>
      {member =>
        member.status === 'removed' ? (
          <Screen title={t('team.member')}>
            <EmptyState
              icon="person-remove-outline"
              tone="gray"
              title={member.display_name}
              message={t('errors.membership_removed')}
            />
          </Screen>
        ) : (
          <MemberForm member={member} />
        )
      }
    </QueryScreen>
  );
}
