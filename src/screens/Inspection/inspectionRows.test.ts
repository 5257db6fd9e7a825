import { buildRows } from './inspectionRows';

const INSPECTION = {
  items: [
    { id: 'mirror', name: 'Mirror', position: 0, rating: 'ok', photos: [] },
    {
      id: 'fluid',
      name: 'Fluid',
      section: 'Brakes',
      position: 1,
      rating: 'ok',
      note: 'Dark',
      photos: [],
    },
  ],
  unrated_items: [{ id: 'pads', name: 'Pads', section: 'Brakes', position: 0 }],
};

const buildWrite = (item, refusal = null) => ({ summary: { items: [item] }, refusal });

it('lists the checklist in order before the other findings', () => {
  expect(buildRows(INSPECTION, []).map(row => row.id)).toEqual(['pads', 'fluid', 'mirror']);
});

it('keeps the stored note under a queued rating', () => {
  const rows = buildRows(INSPECTION, [buildWrite({ id: 'fluid', rating: 'urgent' })]);
  expect(rows[1]).toMatchObject({ rating: 'urgent', note: 'Dark' });
});

it('appends a queued finding', () => {
  const rows = buildRows(INSPECTION, [buildWrite({ id: 'horn', name: 'Horn', rating: 'urgent' })]);
  expect(rows.at(-1)).toMatchObject({ name: 'Horn', rating: 'urgent' });
});

it('leaves an item unrated when the server refused its rating', () => {
  const write = buildWrite({ id: 'pads', rating: 'ok' }, { code: 'work_order_closed' });
  expect(buildRows(INSPECTION, [write])[0].rating).toBeNull();
});
