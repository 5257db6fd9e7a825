import { randomUUID } from 'node:crypto';
import type { Role } from '../../src/services/api/generated';

export const TEST_PASSWORD = 'correct horse battery';

export const SAUDI_TAX_PROFILE = {
  tax_number: '310122393500003',
  address: {
    building_number: '2341',
    street: 'Al Kharj Road',
    district: 'Al Sinaiyah',
    city: 'Riyadh',
    postal_code: '12844',
  },
};

/** Calls the server and returns the JSON body. Throws on any status but 2xx. */
export async function callServer(url: string, method = 'GET', body?: unknown, headers = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: { ...headers, ...(isJson && { 'Content-Type': 'application/json' }) },
    body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return text && response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : text;
}

/** An account, and an API client signed in to it. */
export class TestUser {
  id = '';
  workshopId: string | undefined;
  membershipId: string | undefined;
  private accessToken = '';

  constructor(
    private readonly serverUrl: string,
    readonly email: string,
    readonly password: string,
  ) {}

  /** Starts a new session. Call it again after advancing the clock, which expires the token. */
  async signIn() {
    const credentials = { email: this.email, password: this.password };
    const tokens = await callServer(`${this.serverUrl}/auth/login`, 'POST', credentials);
    this.accessToken = tokens.access_token;
    return tokens;
  }

  async loadAccount() {
    await this.signIn();
    const account = await this.get('/me');
    const membership = account.memberships.find(({ status }) => status === 'active');
    this.id = account.id;
    this.workshopId = membership?.workshop_id;
    this.membershipId = membership?.id;
    return this;
  }

  get = (path: string) => this.send('GET', path);
  post = (path: string, body: unknown = {}) => this.send('POST', path, body);
  put = (path: string, body: unknown) => this.send('PUT', path, body);
  patch = (path: string, body: unknown) => this.send('PATCH', path, body);
  delete = (path: string) => this.send('DELETE', path);

  /** Stores a PNG through `POST /media`, and returns the media record. */
  uploadPhoto(png: Buffer) {
    const body = new FormData();
    body.append('id', randomUUID());
    body.append('file', new Blob([new Uint8Array(png)], { type: 'image/png' }), 'photo.png');
    return this.send('POST', '/media', body);
  }

  private send(method: string, path: string, body?: unknown) {
    return callServer(this.serverUrl + path, method, body, {
      Authorization: `Bearer ${this.accessToken}`,
      ...(this.workshopId && { 'X-Workshop-Id': this.workshopId }),
    });
  }
}

export function createUniqueEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

export async function registerUser(serverUrl: string, displayName: string) {
  const email = createUniqueEmail();
  const body = { email, password: TEST_PASSWORD, display_name: displayName };
  await callServer(`${serverUrl}/auth/register`, 'POST', body);
  return new TestUser(serverUrl, email, TEST_PASSWORD).loadAccount();
}

/** Creates a Saudi workshop with complete tax details. `fields` override those of the request. */
export async function createWorkshop(serverUrl: string, fields = {}) {
  const owner = await registerUser(serverUrl, 'Khalid Al Otaibi');
  const body = { name: 'Al Noor Auto Care', country: 'SA', ...SAUDI_TAX_PROFILE, ...fields };
  const { id, code } = await owner.post('/workshops', body);
  owner.workshopId = id;
  owner.membershipId = (await owner.get('/me')).memberships[0].id;

  async function addMember(roles: Role | Role[], displayName = 'Yusuf Rahman') {
    const member = await registerUser(serverUrl, displayName);
    member.membershipId = (await member.post('/memberships', { code })).id;
    await owner.patch(`/memberships/${member.membershipId}`, {
      roles: [roles].flat(),
      status: 'active',
    });
    member.workshopId = id;
    return member;
  }

  return { id, code, owner, addMember };
}

export type TestWorkshop = Awaited<ReturnType<typeof createWorkshop>>;
