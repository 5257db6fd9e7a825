import type { ReactNode } from 'react';
import { useRecordDisclosure } from '../../components';
import { useSubmit } from '../../hooks';
import { toApiError } from '../../services/api/errors';
import { TaxProfileSheet } from './TaxProfileSheet';

type IssueDocument = () => Promise<void>;

interface TaxProfilePrompt {
  /** Runs `issueDocument`. If tax details are missing, asks for them and then runs it again. */
  runWithTaxProfile(issueDocument: IssueDocument): Promise<void>;
  isRetrying: boolean;
  /** Render this on the screen. */
  taxProfileSheet: ReactNode;
}

export function useTaxProfilePrompt(): TaxProfilePrompt {
  const sheet = useRecordDisclosure<{ missingFields: string[]; issueDocument: IssueDocument }>();
  const retry = useSubmit((issueDocument: IssueDocument) => issueDocument());

  async function runWithTaxProfile(issueDocument: IssueDocument): Promise<void> {
    try {
      await issueDocument();
    } catch (cause) {
      const error = toApiError(cause);
      if (error.code !== 'tax_profile_incomplete') throw error;
      sheet.open({ missingFields: error.fieldErrors.map(({ field }) => field), issueDocument });
    }
  }

  const prompt = sheet.record;
  return {
    runWithTaxProfile,
    isRetrying: retry.isSubmitting,
    taxProfileSheet: prompt && (
      <TaxProfileSheet
        {...sheet.sheetProps}
        missingFields={prompt.missingFields}
        onSaved={() => void retry.submit(prompt.issueDocument)}
      />
    ),
  };
}
