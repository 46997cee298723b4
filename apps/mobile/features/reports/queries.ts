import { generateReport, getMe, getReport, listReports } from '@habit/contract/client';
import type { Report, ReportPeriod } from '@habit/core/report';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refusalOf } from '@/data/api-errors';
import { useMemberData } from '@/data/member-context';
import { updateUser } from '@/data/session';
import { usePaywall } from '@/features/pro/use-paywall';

const POLL_MS = 2000;
const LIST_KEY = ['reports'];
const keyOf = (id: string): string[] => ['report', id];

function pollWhilePending(reports: (Report | undefined)[] = []): number | false {
  return reports.some((report) => report?.status === 'pending') && POLL_MS;
}

function needsPro(error: unknown): boolean {
  return refusalOf(error)?.code === 'needs_pro';
}

/** A 403 means that Pro has ended without this device knowing; learning so locks the screen. */
async function noticeLapse(error: unknown): Promise<never> {
  if (needsPro(error)) await updateUser(await getMe());
  throw error;
}

export function useReports(): UseInfiniteQueryResult<Report[]> {
  return useInfiniteQuery({
    queryKey: LIST_KEY,
    queryFn: ({ pageParam }) => listReports({ cursor: pageParam }).catch(noticeLapse),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    refetchInterval: ({ state }) =>
      pollWhilePending(state.data?.pages.flatMap(({ items }) => items)),
  });
}

export function useReport(id: string): UseQueryResult<Report> {
  const listed = useReports().data?.find((report) => report.id === id);
  return useQuery({
    queryKey: keyOf(id),
    queryFn: (): Promise<Report> => getReport(id).catch(noticeLapse),
    initialData: listed,
    refetchInterval: ({ state }) => pollWhilePending([state.data]),
  });
}

export function useGenerateReport(): UseMutationResult<Report, Error, ReportPeriod> {
  const queryClient = useQueryClient();
  const { sync } = useMemberData();
  const openPaywall = usePaywall();
  return useMutation({
    async mutationFn({ period, periodStart }) {
      // The server must have the latest check-ins, and this device's time zone.
      await sync.syncNow();
      return generateReport({ period, periodStart });
    },
    onSuccess(report) {
      queryClient.setQueryData(keyOf(report.id), report);
      void queryClient.invalidateQueries({ queryKey: LIST_KEY });
    },
    onError: (error) => void (needsPro(error) && openPaywall()),
  });
}
