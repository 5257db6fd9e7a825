import { useRef, type ReactElement } from 'react';

import type { Action } from '../controls/Button';
import { ListRow } from '../display/ListRow';
import { Stack } from '../primitives/Stack';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction extends Action {
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'isVisible' | 'onClose' | 'title' | 'subtitle'
> {
  /** Falsy entries are skipped. */
  actions: (MenuAction | false | null | undefined)[];
}

/** A menu. The chosen action runs after the sheet is gone, so it may open any system dialog. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const chosenAction = useRef<MenuAction | null>(null);
  const runChosenAction = (): void => {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  };
  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      <Stack gap="none">
        {actions.map(
          action =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                tone={action.isDestructive ? 'red' : 'gray'}
                titleTone={action.isDestructive ? 'red' : 'primary'}
                hasChevron={false}
                isDisabled={action.isDisabled}
                onPress={() => {
                  chosenAction.current = action;
                  sheetProps.onClose();
                }}
              />
            ),
        )}
      </Stack>
    </Sheet>
  );
}
