import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, buildRefusal, renderScreen } from '../../../dev/testing';
import {
  buildEstimate,
  buildEstimateLine,
  buildEstimateOverview,
} from '../../../dev/testing/estimates';

const SAVE_ROUTE = 'POST /work-orders/order-1/estimates';
const mockRenderedLineIndexes = new Set<number>();

jest.mock('./lines/LineRow', () => {
  const { Profiler } = require('react');
  const { LineRow } = jest.requireActual('./lines/LineRow');
  return {
    LineRow: props => (
      <Profiler id="line" onRender={() => mockRenderedLineIndexes.add(props.index)}>
        <LineRow {...props} />
      </Profiler>
    ),
  };
});

function renderEditor(estimates, saveResponse: unknown = buildEstimate()) {
  return renderScreen(
    'EstimateEditor',
    { workOrderId: 'order-1' },
    {
      routes: {
        'GET /work-orders/order-1/estimates': buildEstimateOverview(estimates),
        'GET /vehicles/vehicle-1/declined-lines': { items: [] },
        'GET /service-packages': { items: [] },
        [SAVE_ROUTE]: saveResponse,
      },
    },
  );
}

async function pressButton(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

it('renders only the edited line and the totals while typing in 200 lines', async () => {
  const lines = Array.from({ length: 200 }, (_, index) => buildEstimateLine(index));
  await renderEditor([buildEstimate({ lines })]);
  await pressButton(/^Job 57,/);
  mockRenderedLineIndexes.clear();

  await enterText('Unit price', '2');
  await enterText('Unit price', '200');

  expect([...mockRenderedLineIndexes]).toEqual([57]);
  expect(screen.getByTestId('estimate-total')).toHaveTextContent(/23,115\.00/);
});

it('totals a price typed in Arabic digits', async () => {
  await renderEditor([]);
  await pressButton('Add labour');
  await enterText('Unit price', '٢٠٠٫٥٠');
  expect(screen.getByTestId('estimate-total')).toHaveTextContent(/230\.58/);
});

it('drops the Arabic text hint once the line has Arabic text', async () => {
  await renderEditor([buildEstimate()]);
  await pressButton(/^Job 0,/);
  expect(screen.getByText(/^Saudi invoices are in Arabic/)).toBeOnTheScreen();

  await enterText('Description in Arabic', 'غسيل');

  expect(screen.queryByText(/^Saudi invoices are in Arabic/)).toBeNull();
});

it('opens a closed line that is invalid instead of saving', async () => {
  const { server } = await renderEditor([]);
  await pressButton('Add labour');
  await enterText('Description', 'Wash');
  await pressButton('Done');

  await pressButton('Save draft');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(server.getRequests(SAVE_ROUTE)).toEqual([]);
});

it('asks for a line when there is none', async () => {
  await renderEditor([]);
  await pressButton('Send to customer');
  expect(screen.getByText('Add at least one line.')).toBeOnTheScreen();
});

it('keeps the lines for a new estimate when the customer answered during a revision', async () => {
  const refusal = buildRefusal(409, 'estimate_already_answered');
  const { server } = await renderEditor([buildEstimate({ status: 'sent' })], refusal);

  await pressButton('Save draft');
  expect(screen.getByText(/answered or removed while you were editing/)).toBeOnTheScreen();
  await pressButton('Save draft');

  const [revision, newEstimate] = server.getRequests(SAVE_ROUTE).map(request => request.body);
  expect(revision.revised_estimate_id).toBe('estimate-1');
  expect(newEstimate).toEqual({ lines: revision.lines });
});
