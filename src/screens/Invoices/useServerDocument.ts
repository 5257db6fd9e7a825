import { useDeviceServices, type StoredFile } from '../../device';
import { useSubmit, type SubmitOptions } from '../../hooks';
import { useAppDispatch } from '../../redux/hooks';
import { loadPdf, type ServerDocument } from './pdfCache';

export interface ServerDocumentActions {
  shareDocument(document: ServerDocument): Promise<boolean>;
  printDocument(document: ServerDocument): Promise<boolean>;
  isPreparing: boolean;
  errorMessage: string | null;
}

/** Shares or prints a document as a PDF. */
export function useServerDocument(
  options?: Pick<SubmitOptions<never, never>, 'errorDisplay'>,
): ServerDocumentActions {
  const dispatch = useAppDispatch();
  const { documents, sharing } = useDeviceServices();

  const { submit, isSubmitting, errorMessage } = useSubmit(
    async (document: ServerDocument, outputPdf: (pdf: StoredFile) => Promise<void>) =>
      outputPdf(await dispatch(loadPdf(document))),
    options,
  );

  return {
    shareDocument: document => submit(document, sharing.shareFile),
    printDocument: document => submit(document, documents.printPdf),
    isPreparing: isSubmitting,
    errorMessage,
  };
}
