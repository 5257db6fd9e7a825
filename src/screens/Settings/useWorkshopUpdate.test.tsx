import { fillField, pressButton, renderScreen } from '../../../dev/testing';

const presets = [
  { country: 'SA', currency: 'SAR', tax_name: 'VAT', tax_rate: '15', time_zone: 'Asia/Riyadh' },
  { country: 'BH', currency: 'BHD', tax_name: 'VAT', tax_rate: '10', time_zone: 'Asia/Bahrain' },
];

/** Returns a function that saves the form and returns the request's body. */
async function openForm(name: 'WorkshopSettings' | 'TaxSettings') {
  const routes = { 'GET /countries': { items: presets }, 'PATCH /workshop': {} };
  const { server } = await renderScreen(name, undefined, { routes });
  return async () => {
    await pressButton('Save');
    return server.getRequests('PATCH /workshop')[0].body;
  };
}

it('sends only the changed workshop detail', async () => {
  const saveForm = await openForm('WorkshopSettings');
  await fillField('Workshop name', 'Al Noor Motors');

  expect(await saveForm()).toEqual({ name: 'Al Noor Motors' });
});

it('sends only the changed line of the address', async () => {
  const saveForm = await openForm('WorkshopSettings');
  await fillField('City', 'Jeddah');

  expect(await saveForm()).toEqual({ address: { city: 'Jeddah' } });
});

it('sends only the changed tax setting', async () => {
  const saveForm = await openForm('TaxSettings');
  await fillField('Tax rate', '5');

  expect(await saveForm()).toEqual({ tax_rate: '5' });
});

it('sends the previous tax rate when it is kept for a new country', async () => {
  const saveForm = await openForm('TaxSettings');
  await pressButton(/^Country/);
  await pressButton(/^Bahrain/);
  await fillField('Tax rate', '15');

  expect(await saveForm()).toMatchObject({ country: 'BH', tax_rate: '15' });
});
