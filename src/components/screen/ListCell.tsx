import { useLayoutEffect, useRef, type ComponentProps, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';

type ListCellProps = ComponentProps<typeof View> & { ref?: Ref<View> };

/**
 * The container of a FlashList cell. A layout event can arrive after a search has shortened the
 * list, and FlashList throws if the event reaches the handler of an index that no longer exists.
 */
export function ListCell({ onLayout, ...viewProps }: ListCellProps): ReactElement {
  const currentHandler = useRef(onLayout);

  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={event => currentHandler.current?.(event)} />;
}
