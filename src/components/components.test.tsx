import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  ActionSheet,
  AppText,
  Button,
  ConfirmSheet,
  FilterChips,
  PickerSheet,
  Sheet,
  useDisclosure,
  VehicleOutline,
} from '.';
import { createFakeDeviceServices } from '../../dev/testing/fakeDeviceServices';
import { DeviceServicesProvider } from '../device';

function renderComponent(element, direction = 'ltr') {
  const deviceServices = createFakeDeviceServices();
  deviceServices.locale.getLayoutDirection = () => direction;
  render(
    <DeviceServicesProvider deviceServices={deviceServices}>{element}</DeviceServicesProvider>,
  );
}

function buildOptions(labels) {
  return labels.map(label => ({ value: label, label }));
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function swipeSheetDown(translationY) {
  await finishAnimations();
  act(() => fireGestureHandler(getByGestureTestId('sheet-swipe'), [{ translationY }]));
  await finishAnimations();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('ignores a press on a loading button', () => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" isLoading onPress={onPress} />);
  pressButton('Save');
  expect(onPress).not.toHaveBeenCalled();
});

it('isolates a phone number in a right-to-left layout', () => {
  renderComponent(<AppText>+966 50 123 4567</AppText>, 'rtl');
  expect(screen.getByText('\u2066+966 50 123 4567\u2069')).toBeOnTheScreen();
});

it.each(['ltr', 'rtl'])('reports the same vehicle position in %s', direction => {
  const onPressPosition = jest.fn();
  renderComponent(
    <VehicleOutline view="left" accessibilityLabel="Left" onPressPosition={onPressPosition} />,
    direction,
  );
  fireGestureHandler(getByGestureTestId('vehicle-outline-tap'), [{ x: 80, y: 132 }]);
  expect(onPressPosition).toHaveBeenCalledWith({ x: 0.2, y: 0.6 });
});

it('moves a preselected filter chip into the visible part of the row', () => {
  renderComponent(
    <FilterChips
      options={buildOptions(['All', 'A', 'B', 'C', 'D'])}
      value="D"
      onChange={jest.fn()}
    />,
  );
  expect(screen.getAllByRole('tab')[1]).toHaveTextContent('D');
});

describe('sheets', () => {
  it('presents a sheet only after the closing one is gone', async () => {
    function ChainedSheets() {
      const next = useDisclosure();
      return (
        <>
          <ConfirmSheet
            isVisible={!next.sheetProps.isVisible}
            onClose={jest.fn()}
            title="First"
            message="Message"
            confirmLabel="Next"
            onConfirm={next.open}
          />
          <Sheet {...next.sheetProps} title="Second" />
        </>
      );
    }
    renderComponent(<ChainedSheets />);
    await finishAnimations();

    pressButton('Next');
    expect(screen.queryByText('Second')).toBeNull();
    await finishAnimations();

    expect(screen.getByText('Second')).toBeOnTheScreen();
    expect(screen.queryByText('First')).toBeNull();
  });

  it('runs a menu action after the menu has closed', async () => {
    const onPress = jest.fn();
    function Menu() {
      const menu = useDisclosure();
      return (
        <>
          <Button label="Open" onPress={menu.open} />
          <ActionSheet {...menu.sheetProps} title="Menu" actions={[{ label: 'Share', onPress }]} />
        </>
      );
    }
    renderComponent(<Menu />);
    pressButton('Open');
    await finishAnimations();

    pressButton('Share');
    expect(onPress).not.toHaveBeenCalled();
    await finishAnimations();

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('asks before closing a sheet with typed input', async () => {
    const onClose = jest.fn();
    renderComponent(<Sheet isVisible isDirty title="Note" onClose={onClose} />);
    await finishAnimations();

    pressButton('Close');
    expect(onClose).not.toHaveBeenCalled();
    pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes a sheet on a long downward swipe', async () => {
    const onClose = jest.fn();
    renderComponent(<Sheet isVisible title="Note" onClose={onClose} />);

    await swipeSheetDown(200);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('keeps a sheet open after a short swipe', async () => {
    const onClose = jest.fn();
    renderComponent(<Sheet isVisible title="Note" onClose={onClose} />);

    await swipeSheetDown(30);

    expect(onClose).not.toHaveBeenCalled();
  });

  it('asks before a swipe discards typed input', async () => {
    const onClose = jest.fn();
    renderComponent(<Sheet isVisible isDirty title="Note" onClose={onClose} />);

    await swipeSheetDown(200);

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  it('filters a long picker by normalized text', async () => {
    const options = buildOptions(['أحمد', ...'abcdefgh']);
    renderComponent(
      <PickerSheet
        isVisible
        title="Customer"
        options={options}
        onSelect={jest.fn()}
        onClose={jest.fn()}
      />,
    );
    await finishAnimations();

    fireEvent.changeText(screen.getByLabelText('Search'), 'احمد');
    await finishAnimations();

    expect(screen.getByText('أحمد')).toBeOnTheScreen();
    expect(screen.queryByText('a')).toBeNull();
  });
});
