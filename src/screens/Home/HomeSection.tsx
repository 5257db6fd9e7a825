import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  EmptyState,
  RowGroup,
  Section,
  type Action,
  type EmptyStateProps,
} from '../../components';

interface HomeSectionProps {
  title: string;
  onSeeAll?: () => void;
  /** Replaces "See all". */
  action?: Action;
  /** `rows` joins the children in one card. */
  variant?: 'cards' | 'rows';
  /** Shown when there are no children. */
  empty?: EmptyStateProps;
  children: ReactNode;
}

export function HomeSection({
  title,
  onSeeAll,
  action,
  variant = 'cards',
  empty,
  children,
}: HomeSectionProps): ReactElement {
  const { t } = useTranslation();
  const seeAllAction = onSeeAll && {
    label: t('common.actions.seeAll'),
    accessibilityLabel: t('home.seeAllOf', { section: title }),
    onPress: onSeeAll,
  };
  const content = variant === 'rows' ? <RowGroup>{children}</RowGroup> : children;
  return (
    <Section title={title} action={action ?? seeAllAction}>
      {empty && Children.toArray(children).length === 0 ? (
        <Card>
          <EmptyState isCompact tone="gray" {...empty} />
        </Card>
      ) : (
        content
      )}
    </Section>
  );
}
