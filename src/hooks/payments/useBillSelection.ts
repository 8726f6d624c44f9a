import { useState } from 'react';

import type { BillResponse } from '@/http/generated/api.schemas';

export interface BillSelection {
  selectedBills: BillResponse[];
  toggleBill: (bill: BillResponse) => void;
}

/** Starts with the due bills of `bills` selected, and the pending ones not. */
export function useBillSelection(bills: BillResponse[]): BillSelection {
  const [overrides, setOverrides] = useState<Record<string, boolean>>({});

  function isSelected(bill: BillResponse): boolean {
    return overrides[bill.id] ?? bill.status !== 'pending';
  }

  return {
    selectedBills: bills.filter(isSelected),
    toggleBill: (bill) => setOverrides({ ...overrides, [bill.id]: !isSelected(bill) }),
  };
}
