import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Section, Summary, useDisclosure } from '../../components';
import { ConfirmWriteSheet } from '../../components/data';
import { useSubmit } from '../../hooks';
import {
  useConfirmCustomerAccountMutation,
  useUnlinkCustomerAccountMutation,
  type Customer,
  type CustomerAccount,
} from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { LinkCodeCard } from './LinkCodeCard';

interface AccountCardProps {
  customer: Customer;
  account: CustomerAccount;
}

/** The account that follows the customer's cars, and the ways to link one. */
export function CustomerAccountSection({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { linked_account: linkedAccount, unconfirmed_accounts: unconfirmedAccounts } = customer;
  const accounts = linkedAccount ? [linkedAccount, ...unconfirmedAccounts] : unconfirmedAccounts;
  return (
    <Section title={t('customers.account.title')}>
      {accounts.map(account => (
        <AccountCard key={account.user_id} customer={customer} account={account} />
      ))}
      {!linkedAccount && <LinkCodeCard customer={customer} />}
    </Section>
  );
}

function AccountCard({ customer, account }: AccountCardProps): ReactElement {
  const { t } = useTranslation();
  const prompt = useDisclosure();
  const [confirmAccount] = useConfirmCustomerAccountMutation();
  const [unlinkAccount] = useUnlinkCustomerAccountMutation();
  const args = { id: customer.id, userId: account.user_id };
  const isLinked = account.user_id === customer.linked_account?.user_id;

  const confirmation = useSubmit(() => confirmAccount(args).unwrap(), {
    successMessage: t('customers.account.confirmed'),
  });

  return (
    <Card>
      <Summary
        icon={isLinked ? 'checkmark-circle-outline' : 'help-circle-outline'}
        tone={isLinked ? 'green' : 'amber'}
        title={t(isLinked ? 'customers.account.linked' : 'customers.account.openedLink')}
        subtitle={joinDetails(account.display_name, account.email)}
      />
      <Row>
        <Button
          flex
          isCompact
          variant="outline"
          label={t('customers.account.unlink')}
          onPress={prompt.open}
        />
        {!customer.linked_account && (
          <Button
            flex
            isCompact
            variant="tinted"
            label={t('customers.account.confirm')}
            isLoading={confirmation.isSubmitting}
            onPress={confirmation.submit}
          />
        )}
      </Row>
      <ConfirmWriteSheet
        {...prompt.sheetProps}
        title={t('customers.account.unlinkTitle', { name: account.display_name })}
        message={t('customers.account.unlinkMessage', { name: customer.name })}
        confirmLabel={t('customers.account.unlinkConfirm')}
        isDestructive
        successMessage={t('customers.account.unlinked')}
        onConfirm={() => unlinkAccount(args).unwrap()}
      />
    </Card>
  );
}
