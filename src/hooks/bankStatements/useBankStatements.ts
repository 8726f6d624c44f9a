import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BILL_RESOURCES } from '@/hooks/bills/useBills';
import { useSpreadsheetImport } from '@/hooks/spreadsheets/useSpreadsheetImport';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useIdempotentCreate } from '@/hooks/useIdempotentCreate';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import {
  assignBankTransaction,
  ignoreBankTransaction,
  importBankStatement,
  listBankTransactions,
  undoBankTransaction,
} from '@/http/generated/api';
import type {
  AssignmentPart,
  BankTransactionStatus,
  StatementImportResponse,
} from '@/http/generated/api.schemas';
import { showToast } from '@/stores/useToastStore';

export function useStatementImport() {
  const { t } = useTranslation();
  return useSpreadsheetImport<StatementImportResponse, object>({
    sendForm: importBankStatement,
    fields: {},
    invalidates: BILL_RESOURCES,
    onPublished: () => {
      showToast(t('bank.import.done'));
      router.dismissTo('/bank-statements');
    },
  });
}

export function useBankTransactions(status: BankTransactionStatus) {
  return usePagedQuery({
    queryKey: ['bills', 'bankTransactions', { status }],
    fetchPage: (page) => listBankTransactions({ ...page, status }),
  });
}

export function useAssignTransaction(transactionId: string, onSuccess?: () => void) {
  const { t } = useTranslation();
  const sendCreate = useIdempotentCreate();
  return useApiMutation({
    mutationFn: (parts: AssignmentPart[]) =>
      sendCreate({
        target: parts,
        send: (clientId) => assignBankTransaction(transactionId, { parts, clientId }),
      }),
    invalidates: BILL_RESOURCES,
    successMessage: t('bank.review.assigned'),
    onSuccess,
  });
}

export function useIgnoreTransaction(transactionId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (appliesToPayer: boolean) =>
      ignoreBankTransaction(transactionId, { appliesToPayer }),
    invalidates: BILL_RESOURCES,
    successMessage: t('bank.review.ignored'),
  });
}

export function useUndoTransaction(transactionId: string) {
  const { t } = useTranslation();
  return useApiMutation({
    mutationFn: (appliesToPayer: boolean) => undoBankTransaction(transactionId, { appliesToPayer }),
    invalidates: BILL_RESOURCES,
    successMessage: t('bank.review.undone'),
  });
}
