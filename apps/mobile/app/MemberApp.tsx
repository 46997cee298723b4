import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement } from 'react';
import { useUser } from '@/data/member';
import { MemberContext } from '@/data/member-context';
import { createQueryClient, createQueryPersister } from '@/data/queries';
import { useRecordsById } from '@/data/records';
import type { RecordStore } from '@/data/store/record-store';
import { createSync, keepInSync } from '@/data/sync/start-sync';
import { useImageUploads } from '@/features/goals/use-image-uploads';
import { useReminders } from '@/features/reminders/use-reminders';
import { Shell } from './Shell';

function MemberShell(): ReactElement {
  const { onboarded } = useUser();
  const hasHadAreas = useRecordsById('areas').size > 0;
  useReminders();
  useImageUploads();
  return <Shell stage={onboarded || hasHadAreas ? 'member' : 'onboarding'} />;
}

/** Everything in here belongs to one account, and goes when it signs out. */
export function MemberApp({ store }: { store: RecordStore }): ReactElement {
  const [member] = useState(() => ({ store, sync: createSync(store) }));
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => ({
    persister: createQueryPersister(store.userId),
    maxAge: Infinity,
  }));
  useEffect(() => keepInSync(member.store, member.sync), [member]);
  return (
    <MemberContext value={member}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <MemberShell />
      </PersistQueryClientProvider>
    </MemberContext>
  );
}
