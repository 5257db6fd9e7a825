import { useDeviceServices, type PdfDescriptor, type StoredFile } from '../../device';
import { useSubmit, type SubmitOptions } from '../../hooks';
import { useAppServices } from '../../hooks/useAppServices';
import { useAppSelector } from '../../redux/hooks';
import { selectWorkshopId } from '../../redux/sessionSlice';
import { isRetryableError, toApiError } from '../../services/api/errors';

/** A printable document that the server renders as self-contained HTML at `url`. */
export interface ServerDocument extends PdfDescriptor {
  url: string;
}

export interface ServerDocumentActions {
  shareDocument(document: ServerDocument, message?: string): Promise<boolean>;
  printDocument(document: ServerDocument): Promise<boolean>;
  isPreparing: boolean;
  errorMessage: string | null;
}

/** Shares or prints a document as a PDF. Offline, it uses the PDF that was last made of it. */
export function useServerDocument(
  options?: Pick<SubmitOptions<never, never>, 'errorDisplay'>,
): ServerDocumentActions {
  const { documents, sharing } = useDeviceServices();
  const { apiClient } = useAppServices();
  const workshopId = useAppSelector(selectWorkshopId);

  async function loadPdf({ url, ...descriptor }: ServerDocument): Promise<StoredFile> {
    try {
      const html = String(await apiClient.sendRequest({ url }, workshopId));
      return await documents.createPdf({ ...descriptor, html });
    } catch (error) {
      const isUnreachable = isRetryableError(toApiError(error));
      const cachedPdf = isUnreachable && (await documents.findCachedPdf(descriptor));
      if (cachedPdf) return cachedPdf;
      throw error;
    }
  }

  const { submit, isSubmitting, errorMessage } = useSubmit(
    async (document: ServerDocument, outputPdf: (pdf: StoredFile) => Promise<void>) =>
      outputPdf(await loadPdf(document)),
    options,
  );

  return {
    shareDocument: (document, message) => submit(document, pdf => sharing.shareFile(pdf, message)),
    printDocument: document => submit(document, pdf => documents.printPdf(pdf)),
    isPreparing: isSubmitting,
    errorMessage,
  };
}
