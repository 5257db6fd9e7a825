export class DownloadError extends Error {
  /** The HTTP status, or null if no complete response arrived. */
  readonly status: number | null;

  constructor(url: string, status: number | null) {
    super(`download of ${url} failed with ${status === null ? 'no response' : `status ${status}`}`);
    this.name = 'DownloadError';
    this.status = status;
  }
}
