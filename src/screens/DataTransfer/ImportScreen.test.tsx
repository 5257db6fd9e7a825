import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, buildRefusal, renderScreen } from '../../../dev/testing';

const FILE = { path: 'list', name: 'list.csv', mimeType: 'text/csv' };
const PREVIEW = {
  created_count: 4000,
  created_vehicle_count: 0,
  skipped_count: 0,
  error_count: 0,
  row_errors: [],
  examples: [],
  columns: [{ header: 'Name', example: 'Maha', field: 'name' }],
  available_fields: ['name'],
  missing_fields: [],
  is_header_recognized: true,
};

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function renderPreview(preview = PREVIEW) {
  const routes = {
    'POST /imports/customers': preview,
    'GET /imports/progress': { processed_row_count: 0, total_row_count: 0 },
  };
  const app = await renderScreen('Import', { kind: 'customers' }, { routes });
  jest.mocked(app.device.files.pickSpreadsheet).mockResolvedValue(FILE);
  await pressButton('Choose a file');
  return app.server;
}

async function renderRunningImport() {
  const server = await renderPreview();
  server.routes['POST /imports/customers'] = () => new Promise(() => {});
  await pressButton('Import');
  return server;
}

it('says that the file is being read until the first rows are saved', async () => {
  await renderRunningImport();
  expect(screen.getByText('Reading the file…')).toBeOnTheScreen();
});

it('follows the processed row count while the import runs', async () => {
  const server = await renderRunningImport();
  server.routes['GET /imports/progress'] = { processed_row_count: 1000, total_row_count: 4000 };
  await advanceTime(1000);
  const bar = screen.getByRole('progressbar', { name: 'Row 1,000 of 4,000' });
  expect(bar).toHaveAccessibilityValue({ now: 25 });
});

it('polls with the progress key of the import request', async () => {
  const server = await renderRunningImport();
  const { progress_key } = server.getRequests('POST /imports/customers').at(-1).params;
  expect(server.getRequests('GET /imports/progress')[0].params).toEqual({ progress_key });
});

it('returns to the preview when the import fails', async () => {
  const server = await renderPreview();
  server.routes['POST /imports/customers'] = buildRefusal(500, 'internal_error');
  await pressButton('Import');
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

it('offers another file when no row is new', async () => {
  await renderPreview({ ...PREVIEW, created_count: 0, skipped_count: 4000 });
  expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
});
