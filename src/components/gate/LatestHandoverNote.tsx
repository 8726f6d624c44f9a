import { router } from 'expo-router';

import { useHandoverNotes } from '@/hooks/gate/useHandover';
import { useServerNow } from '@/hooks/useServerNow';

import { HandoverNote } from './HandoverNote';

// A shift lasts up to a day, and its note may be written at its start.
const MAX_NOTE_AGE_MS = 48 * 3_600_000;

export function LatestHandoverNote() {
  const [note] = useHandoverNotes().data ?? [];
  const now = useServerNow();
  return note && now - Date.parse(note.writtenAt) < MAX_NOTE_AGE_MS ? (
    <HandoverNote note={note} onPress={() => router.push('/handover')} />
  ) : null;
}
