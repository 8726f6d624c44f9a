import { RowGroup } from '@/components/ui/lists/RowGroup';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';

interface OverwriteSwitchProps {
  title: string;
  meta: string;
  conflictCount: number;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Offers to replace what people have entered or cancelled. It is hidden without conflicts. */
export function OverwriteSwitch({ conflictCount, ...props }: OverwriteSwitchProps) {
  return <RowGroup>{conflictCount > 0 && <SwitchRow {...props} />}</RowGroup>;
}
