import { useEffect, useState, type ReactElement } from 'react';
import { deviceControls } from './device';
import type { DeviceControls } from './device/types';

const ACCOUNTS_RETRY_INTERVAL_MS = 1000;

interface SeededAccount {
  role: string;
  email: string;
  password: string;
  display_name: string;
}

interface DevPanelProps {
  serverUrl: string;
  onSignedIn(tokensJson: string): void;
  getDeviceControls(): DeviceControls | undefined;
}

/** Polls until the server, which seeds its database as it starts, lists the logins. */
function useSeededAccounts(serverUrl: string): SeededAccount[] | null {
  const [accounts, setAccounts] = useState<SeededAccount[] | null>(null);
  useEffect(() => {
    let retryTimer: number | undefined;
    function loadAccounts(): void {
      fetch(`${serverUrl}/dev/accounts`)
        .then(response => response.json())
        .then(setAccounts, () => {
          retryTimer = window.setTimeout(loadAccounts, ACCOUNTS_RETRY_INTERVAL_MS);
        });
    }
    loadAccounts();
    return () => window.clearTimeout(retryTimer);
  }, [serverUrl]);
  return accounts;
}

export function DevPanel({
  serverUrl,
  onSignedIn,
  getDeviceControls,
}: DevPanelProps): ReactElement {
  const accounts = useSeededAccounts(serverUrl);
  const [failedEmail, setFailedEmail] = useState<string | null>(null);

  async function signIn({ email, password }: SeededAccount): Promise<void> {
    const response = await fetch(`${serverUrl}/auth/login`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, password }),
    }).catch(() => null);
    setFailedEmail(response?.ok ? null : email);
    if (response?.ok) onSignedIn(await response.text());
  }

  return (
    <aside className="dev-panel">
      <h1>Miftah preview</h1>
      <h2>Sign in as</h2>
      {!accounts && <p>Waiting for the server…</p>}
      {accounts?.map(account => (
        <button key={account.email} title={account.email} onClick={() => signIn(account)}>
          <strong>{account.role}</strong>
          <span>{account.display_name}</span>
        </button>
      ))}
      {accounts?.[0] && (
        <p>
          Email: {accounts[0].email}
          <br />
          Password: {accounts[0].password}
        </p>
      )}
      {failedEmail && <p role="alert">Could not sign in as {failedEmail}.</p>}
      <h2>Device</h2>
      <label>
        <input
          type="checkbox"
          defaultChecked={!deviceControls.isOnline()}
          onChange={event => getDeviceControls()?.setOnline(!event.target.checked)}
        />
        Offline
      </label>
      <label>
        <input
          type="checkbox"
          defaultChecked={deviceControls.isPermissionDenied()}
          onChange={event => getDeviceControls()?.setPermissionDenied(event.target.checked)}
        />
        Camera permission denied
      </label>
      <h2>Server</h2>
      <a href={`${serverUrl}/dev/mailbox`} target="_blank" rel="noreferrer">
        Open the mailbox
      </a>
    </aside>
  );
}
