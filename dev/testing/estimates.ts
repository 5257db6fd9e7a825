import type {
  Approval,
  Estimate,
  EstimateLine,
  EstimateOverview,
} from '../../src/services/api/generated';

const vehicle = { id: 'vehicle-1', make: 'Toyota', model: 'Camry', plate: '4821 RSD' };

export function buildEstimateLine(index: number, fields: Partial<EstimateLine> = {}): EstimateLine {
  return {
    id: `line-${index}`,
    kind: 'labour',
    description: `Job ${index}`,
    qty: '1',
    unit_price: '100.00',
    line_total: '100.00',
    taxable: true,
    decision: 'pending',
    ...fields,
  };
}

export function buildEstimate(fields: Partial<Estimate> = {}): Estimate {
  return {
    id: 'estimate-1',
    version: 1,
    status: 'draft',
    tax_rate: '15',
    has_signature: false,
    lines: [buildEstimateLine(0)],
    subtotal: '100.00',
    tax: '15.00',
    total: '115.00',
    ...fields,
  };
}

export function buildEstimateOverview(items: Estimate[]): EstimateOverview {
  return {
    work_order_number: 1042,
    stage: 'inspecting',
    has_invoice: false,
    is_correction_allowed: false,
    customer: { name: 'Faisal', email: null, locale: 'en' },
    vehicle,
    findings: [],
    unbilled_parts: [],
    items,
  };
}

export function buildApproval(): Approval {
  return {
    workshop: {
      id: 'workshop-2',
      name: 'Manama Auto',
      currency: 'BHD',
      minor_units: 3,
      tax_name: 'VAT',
      time_zone: 'Asia/Bahrain',
      odometer_unit: 'km',
    },
    work_order_id: 'order-1',
    work_order_number: 1042,
    vehicle,
    is_supplementary: false,
    tax_rate: '10',
    expires_at: '2027-01-24T09:30:00Z',
    lines: [0, 1].map(index => ({ ...buildEstimateLine(index), is_withdrawn: false })),
    subtotal: '200.000',
    tax: '20.000',
    total: '220.000',
  };
}
