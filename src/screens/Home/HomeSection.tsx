import { Children, type ReactElement } from 'react';
import {
  Button,
  ListRow,
  RowGroup,
  Section,
  type Action,
  type SectionProps,
  type SummaryProps,
} from '../../components';

interface HomeSectionProps extends SectionProps {
  /** `rows` joins the children in one card. */
  variant?: 'cards' | 'rows';
  /** The single row that is shown when there are no children. */
  empty?: SummaryProps & { action?: Action };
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
        <RowGroup>
          <ListRow
            {...empty}
            action={empty.action && <Button {...empty.action} variant="tinted" isCompact />}
          />
        </RowGroup>
      ) : (
        content
      )}
    </Section>
  );
}
