import type { ReactElement, ReactNode } from 'react';
import type { ContentColor } from '../../constants';
import { AppText } from '../primitives/AppText';
import { Stack } from '../primitives/Stack';

interface RowValueProps {
  value: string;
  tone?: ContentColor;
  caption?: string | false;
  /** A status chip. */
  children?: ReactNode;
}

/** A value over its caption or status, for the `trailing` part of a `ListRow`. */
export function RowValue({ value, tone, caption, children }: RowValueProps): ReactElement {
  return (
    <Stack gap="xs" align="flex-end">
      <Stack gap="none" align="flex-end">
        <AppText variant="bodyStrong" tone={tone}>
          {value}
        </AppText>
        {caption ? (
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}
