import { filterCustomers, narrowVehicles, parseSearchText } from './customerSearch';

const sportage = { search_text: '7356tnj 7356حنط tnj7356 حنط7356 kiasportage' };
const camry = { search_text: '4821rsd toyotacamry' };
const fatima = { search_text: 'فاطمهاحمد 00966501234567 0501234567', vehicles: [sportage, camry] };

describe('filterCustomers', () => {
  it.each(['فاطمة', 'أحمد', '٠٥٠١٢٣٤٥٦٧', '00966 50 123 4567', 'tnj-7356', 'ح ن ط ٧٣٥٦'])(
    'finds the customer by %s',
    query => expect(filterCustomers([fatima], query)).toEqual([fatima]),
  );

  it('finds nobody by punctuation alone', () => {
    expect(filterCustomers([fatima], '%')).toEqual([]);
  });
});

describe('narrowVehicles', () => {
  it('keeps only the vehicle whose plate matches', () => {
    expect(narrowVehicles(fatima.vehicles, '4821')).toEqual([camry]);
  });

  it('keeps all vehicles when the query matched their owner', () => {
    expect(narrowVehicles(fatima.vehicles, 'فاطمة')).toEqual([sportage, camry]);
  });
});

it.each([
  ['050 123 4567', { contact: { phone: '050 123 4567', name: '' }, plate: '' }],
  ['maha2@example.com', { contact: { email: 'maha2@example.com' }, plate: '' }],
  ['907 kla', { contact: { name: '' }, plate: '907 KLA' }],
  ['Maha', { contact: { name: 'Maha' }, plate: '' }],
])('parseSearchText puts %s in its field', (text, expected) => {
  expect(parseSearchText(text)).toMatchObject(expected);
});
