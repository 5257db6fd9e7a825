import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, ScrollView, StatusBar, StyleSheet, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { renderWithProviders } from '../../../dev/testing';
import { sizes, spacing } from '../../constants';
import { List } from './List';
import { Screen } from './Screen';

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };
const TAB_BAR_HEIGHT = 90;
const footer = <Text>Save</Text>;

function renderOnPhone(props, { tabBarHeight = undefined } = {}) {
  return renderWithProviders(
    <SafeAreaInsetsContext value={INSETS}>
      <BottomTabBarHeightContext value={tabBarHeight}>
        <Screen title="Parts" {...props} />
      </BottomTabBarHeightContext>
    </SafeAreaInsetsContext>,
  );
}

/** Returns the props of a screen that scrolls by itself, or through a list. */
const PROPS_BY_BODY = {
  Screen: ({ onRefresh = undefined } = {}) => ({ onRefresh }),
  List: ({ onRefresh = undefined } = {}) => ({
    isScrollable: false,
    children: <List items={[]} renderItem={() => <Text />} onRefresh={onRefresh} />,
  }),
};

function findAncestor(element, matches) {
  return matches(element.props) ? element : findAncestor(element.parent, matches);
}

function getInheritedStyle(text, property) {
  const readStyle = props => StyleSheet.flatten(props.style)?.[property];
  return readStyle(findAncestor(screen.getByText(text), readStyle).props);
}

const getScrollProps = () => screen.UNSAFE_getByType(ScrollView).props;
const getBottomPadding = () =>
  StyleSheet.flatten(getScrollProps().contentContainerStyle).paddingBottom;
const getStickyOffset = () =>
  findAncestor(screen.getByText('Save'), props => props.offset).props.offset;

describe('header', () => {
  it('starts below the status bar', async () => {
    await renderOnPhone({});
    expect(getInheritedStyle('Parts', 'paddingTop')).toBeGreaterThan(INSETS.top);
  });

  it('makes the status bar light over its gradient', async () => {
    await renderOnPhone({});
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });
});

describe('footer', () => {
  it('ends above the home indicator', async () => {
    await renderOnPhone({ footer });
    expect(getInheritedStyle('Save', 'paddingBottom')).toBe(spacing.md + INSETS.bottom);
  });

  it('leaves the bottom inset to a tab bar', async () => {
    await renderOnPhone({ footer }, { tabBarHeight: TAB_BAR_HEIGHT });
    expect(getInheritedStyle('Save', 'paddingBottom')).toBe(spacing.md);
  });

  it('rises with the keyboard, less the inset that the keyboard covers', async () => {
    await renderOnPhone({ footer });
    expect(getStickyOffset()).toEqual({ opened: INSETS.bottom });
  });

  it('rises with the keyboard, less the tab bar that the keyboard covers', async () => {
    await renderOnPhone({ footer }, { tabBarHeight: TAB_BAR_HEIGHT });
    expect(getStickyOffset()).toEqual({ opened: TAB_BAR_HEIGHT });
  });

  it('does not cover the focused field', async () => {
    const layout = { height: 200 };
    await renderOnPhone({ footer });
    fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout } });
    expect(getScrollProps().bottomOffset).toBeGreaterThan(layout.height - INSETS.bottom);
  });
});

describe.each(Object.entries(PROPS_BY_BODY))('content of a %s', (_, buildProps) => {
  it('ends above the home indicator', async () => {
    await renderOnPhone(buildProps());
    expect(getBottomPadding()).toBeGreaterThan(INSETS.bottom);
  });

  it('ends above a floating button', async () => {
    const floatingAction = { icon: 'add', label: 'Add part', onPress: jest.fn() };
    await renderOnPhone({ ...buildProps(), floatingAction });
    expect(getBottomPadding()).toBeGreaterThan(INSETS.bottom + sizes.control);
  });

  it('passes the first tap to a control while the keyboard is open', async () => {
    await renderOnPhone(buildProps());
    expect(getScrollProps().keyboardShouldPersistTaps).toBe('handled');
  });

  it('shows the refresh spinner until the handler settles', async () => {
    let finishRefresh;
    const onRefresh = () => new Promise(resolve => (finishRefresh = resolve));
    const getRefreshProps = () => screen.UNSAFE_getByType(RefreshControl).props;
    await renderOnPhone(buildProps({ onRefresh }));

    act(() => void getRefreshProps().onRefresh());
    expect(getRefreshProps().refreshing).toBe(true);

    await act(async () => finishRefresh());
    expect(getRefreshProps().refreshing).toBe(false);
  });

  it('cannot be pulled to refresh without a handler', async () => {
    await renderOnPhone(buildProps());
    expect(screen.UNSAFE_queryByType(RefreshControl)).toBeNull();
  });
});
