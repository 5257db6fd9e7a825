import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime, renderWithProviders } from '../../../dev/testing';
import { DamageEditor } from './DamageEditor';

function StatefulEditor() {
  const [marks, setMarks] = useState([]);
  return <DamageEditor marks={marks} onChange={setMarks} />;
}

async function tapOutline() {
  act(() => fireGestureHandler(getByGestureTestId('vehicle-outline-tap'), [{ x: 80, y: 132 }]));
  await advanceTime();
}

async function chooseType(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceTime();
}

const listMarkLabels = () => screen.getAllByText(/^\d \w+$/).map(label => label.props.children);

beforeEach(() => renderWithProviders(<StatefulEditor />));

it('applies each type to the next mark when a type is chosen first', async () => {
  await chooseType('Dent');
  await tapOutline();
  await chooseType('Crack');
  await tapOutline();
  expect(listMarkLabels()).toEqual(['1 Dent', '2 Crack']);
});

it('applies each type to the latest mark when the outline is tapped first', async () => {
  await tapOutline();
  await chooseType('Dent');
  await tapOutline();
  await chooseType('Crack');
  expect(listMarkLabels()).toEqual(['1 Dent', '2 Crack']);
});

it('renumbers the marks after one is removed', async () => {
  await chooseType('Dent');
  await tapOutline();
  await chooseType('Crack');
  await tapOutline();
  fireEvent.press(screen.getByRole('button', { name: 'Remove mark 1' }));
  expect(listMarkLabels()).toEqual(['1 Crack']);
});
