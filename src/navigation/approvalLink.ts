const APPROVAL_LINK = /\/approvals\/([\w-]+)\/?(?:[?#]|$)/;

/** Returns the token of an `/approvals/{token}` link, or null for any other link. */
export function parseApprovalToken(url: string | null): string | null {
  return url?.match(APPROVAL_LINK)?.[1] ?? null;
}
