import { Children, type ReactElement } from 'react';
import {
  Card,
  EmptyState,
  RowGroup,
  Section,
  type EmptyStateProps,
  type SectionProps,
} from '../../components';

interface HomeSectionProps extends SectionProps {
  /** `rows` joins the children in one card. */
  variant?: 'cards' | 'rows';
  /** Shown when there are no children. */
  empty?: EmptyStateProps;
}

export function HomeSection({
  variant = 'cards',
  empty,
  children,
  ...sectionProps
}: HomeSectionProps): ReactElement {
  const content = variant === 'rows' ? <RowGroup>{children}</RowGroup> : children;
  return (
    <Section {...sectionProps}>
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
