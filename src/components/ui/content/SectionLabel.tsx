import { Text } from './Text';

export function SectionLabel({ label }: { label: string }) {
  return (
    <Text role="heading" variant="overline" color="muted" className="pt-2">
      {label}
    </Text>
  );
}
