import { useTranslation } from 'react-i18next';

import { AdmissionCard } from '@/components/passes/AdmissionCard';
import { MissingPassNotice } from '@/components/passes/MissingPassNotice';
import { Text } from '@/components/ui/content/Text';
import { RowGroup } from '@/components/ui/lists/RowGroup';
import { useVisitorExit } from '@/hooks/gate/useGateActions';
import { useRegisteredCars, useVisitors } from '@/hooks/gate/useGateLists';
import { usePassSearch } from '@/hooks/passes/useGate';
import { useGateHouses } from '@/hooks/passes/useGateHouses';
import { useMatches } from '@/hooks/passes/useMatches';

import { CarCard } from './CarCard';
import { HouseCard } from './HouseCard';
import { VisitorRow } from './VisitorRow';

const MAX_PASS_COUNT = 8;
const MAX_RESULT_COUNT = 3;
const MAX_HOUSE_COUNT = 2;

interface SearchResultsProps {
  text: string;
  onRecorded: () => void;
}

/** Everything on the phone that matches `text`. It stays mounted, to keep its indexes. */
export function SearchResults({ text, onRecorded }: SearchResultsProps) {
  const { t } = useTranslation();
  const { passes, missingPass } = usePassSearch(text);
  const cars = useMatches(useRegisteredCars().data, text);
  const visitors = useMatches(useVisitors().data, text);
  const houses = useMatches(useGateHouses().data, text);
  const logExit = useVisitorExit();
  const shownCount =
    Math.min(passes.length, MAX_PASS_COUNT) + Math.min(cars.length, MAX_RESULT_COUNT);
  const totalCount = passes.length + cars.length;

  if (!text.trim()) {
    return null;
  }
  return (
    <>
      {passes.slice(0, MAX_PASS_COUNT).map((pass) => (
        <AdmissionCard key={pass.id} pass={pass} onAdmitted={onRecorded} />
      ))}
      {cars.slice(0, MAX_RESULT_COUNT).map((car) => (
        <CarCard key={car.id} car={car} onRecorded={onRecorded} />
      ))}
      {totalCount > shownCount && (
        <Text variant="meta" color="muted" className="text-center">
          {t('passes.gate.truncated', { shown: shownCount, total: totalCount })}
        </Text>
      )}
      {totalCount === 0 && <MissingPassNotice {...missingPass} />}
      <RowGroup label={t('gate.inside.title')}>
        {visitors.slice(0, MAX_RESULT_COUNT).map((visitor) => (
          <VisitorRow
            key={visitor.id}
            visitor={visitor}
            onExit={() => void logExit(visitor).then((stored) => stored && onRecorded())}
          />
        ))}
      </RowGroup>
      {houses.slice(0, MAX_HOUSE_COUNT).map((house) => (
        <HouseCard key={house.id} house={house} onRecorded={onRecorded} />
      ))}
    </>
  );
}
