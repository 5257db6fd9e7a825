import type { StoredFile } from '../../device';
import { buildEndpointRequest } from '../api/appModule';
import type { WriteStep } from './types';

interface Endpoint<Args> {
  name: string;
  Types: { QueryArg: Args };
}

/** Returns the step that calls `endpoint` with `args`, or with `replayArgs` when sent late. */
export function buildRequestStep<Args>(
  endpoint: Endpoint<Args>,
  args: NoInfer<Args>,
  replayArgs?: NoInfer<Args>,
): WriteStep {
  return {
    request: buildEndpointRequest(endpoint.name, args),
    replayRequest: replayArgs && buildEndpointRequest(endpoint.name, replayArgs),
  };
}

/** Returns the step that stores `file` as the media record `mediaId`. */
export function buildUploadStep(mediaId: string, file: StoredFile): WriteStep {
  return { request: { url: '/media', method: 'POST', body: { id: mediaId }, file } };
}
