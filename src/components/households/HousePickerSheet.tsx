import { Sheet } from '@/components/ui/overlays/Sheet';
import type { HouseResponse } from '@/http/generated/api.schemas';

import { HousePicker } from './HousePicker';

interface HousePickerSheetProps {
  title: string;
  selectedId?: string | null;
  onSelect: (house: HouseResponse) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function HousePickerSheet({ title, selectedId, onSelect, onClose }: HousePickerSheetProps) {
  function selectHouse(house: HouseResponse): void {
    onSelect(house);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <HousePicker selectedId={selectedId} onSelect={selectHouse} />
    </Sheet>
  );
}
