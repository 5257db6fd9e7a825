import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Section, Stack, useDisclosure } from '../../components';
import { ConfirmWriteSheet, PagedList } from '../../components/data';
import { usePagedQuery, useSessionActions, useWorkshop } from '../../hooks';
import type { RouteProps } from '../../navigation';
import { api, useRegenerateWorkshopCodeMutation } from '../../services/api/generated';
import { formatNumber } from '../../utils';
import { MemberRow } from './MemberRow';
import { WorkshopCodeCard } from './WorkshopCodeCard';

export function TeamScreen({ route }: RouteProps<'Team'>): ReactElement {
  const { t } = useTranslation();
  const workshop = useWorkshop();
  const { reloadAccount } = useSessionActions();
  const [status, setStatus] = useState(route.params?.status);
  const members = usePagedQuery(api.endpoints.listMemberships, { status });
  const [regenerateCode] = useRegenerateWorkshopCodeMutation();
  const regeneration = useDisclosure();

  const showEveryone = { label: t('team.showEveryone'), onPress: () => setStatus(undefined) };
  const header = status ? (
    <Section title={t('team.requests')} action={showEveryone} />
  ) : (
    <Stack gap="md">
      <Section
        title={t('team.invite')}
        action={{ label: t('team.code.regenerate'), onPress: regeneration.open }}
      >
        <WorkshopCodeCard workshop={workshop} />
      </Section>
      <Section
        title={t('team.people')}
        detail={members.firstPage && formatNumber(members.firstPage.total_count)}
      />
    </Stack>
  );

  return (
    <Screen title={t('team.title')} subtitle={workshop.name} isScrollable={false}>
      <PagedList
        query={members}
        variant="rows"
        header={header}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="green"
            title={t('team.noRequests')}
            action={showEveryone}
          />
        }
        renderItem={member => <MemberRow member={member} />}
      />
      <ConfirmWriteSheet
        {...regeneration.sheetProps}
        title={t('team.code.regenerateTitle')}
        message={t('team.code.regenerateMessage')}
        confirmLabel={t('team.code.confirmRegeneration')}
        successMessage={t('team.code.regenerated')}
        onConfirm={() => regenerateCode().unwrap().then(reloadAccount)}
      />
    </Screen>
  );
}
