import { router, useLocalSearchParams } from 'expo-router';

const SECTIONS = ['book', 'upcoming', 'past'] as const;

export type BookingSection = (typeof SECTIONS)[number];

/** Stored in the route's `section`, so that a notification changes it while the tab is mounted. */
export function useBookingSection() {
  const params = useLocalSearchParams<{ section?: string }>();
  return {
    section: SECTIONS.find((candidate) => candidate === params.section) ?? 'book',
    setSection: (section: BookingSection) => router.setParams({ section }),
  };
}
