import type { Role } from '../../src/services/api/generated';

export const TEST_TOKENS = { access_token: 'access-1', refresh_token: 'refresh-1' };

export function buildMembership(roles: Role[], workshopFields = {}) {
  const workshop = {
    id: 'workshop-1',
    name: 'Al Noor Auto Care',
    country: 'SA',
    currency: 'SAR',
    minor_units: 2,
    tax_name: 'VAT',
    tax_rate: '15',
    time_zone: 'Asia/Riyadh',
    odometer_unit: 'km',
    locale: 'en',
    ...workshopFields,
  };
  return {
    id: `membership-in-${workshop.id}`,
    status: 'active',
    roles,
    workshop_id: workshop.id,
    workshop_name: workshop.name,
    workshop,
  };
}

/** Returns a `GET /me` response. It defaults to the owner of a Saudi workshop. */
export function buildAccount(fields = {}) {
  return {
    id: 'user-1',
    email: 'khalid@example.com',
    display_name: 'Khalid Al Otaibi',
    locale: 'en',
    is_customer: false,
    memberships: [buildMembership(['owner'])],
    ...fields,
  };
}
