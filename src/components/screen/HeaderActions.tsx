import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from '../controls/IconButton';
import { Row } from '../primitives/Stack';

export type HeaderAction = Omit<IconButtonProps, 'variant'>;

export function HeaderActions({ actions }: { actions: HeaderAction[] }): ReactElement {
  return (
    <Row gap="xs">
      {actions.map(action => (
        <IconButton key={action.label} variant="header" {...action} />
      ))}
    </Row>
  );
}
