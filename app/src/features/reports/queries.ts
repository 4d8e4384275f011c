import type { FigureQuery, FigureRecords } from '@mizan/domain/api/dashboard';
import type { Page } from '@mizan/domain/api/paging';
import type { Posting, ReportQuery } from '@mizan/domain/api/reports';
import type { Day, Period } from '@mizan/domain/days';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import type { QueryParams } from '../../data/apiClient';
import { branchFilterAtom } from '../../data/atoms';
import { useServerList, useServerRecord, type Loading, type LoadingPages } from '../../data/reads';

export function useReport<Report>(name: string, query: QueryParams): Loading<Report> {
  return useServerRecord(`/reports/${name}`, query);
}

export function usePagedReport<Item, Report extends Page<Item>>(
  name: string,
  query: QueryParams,
): LoadingPages<Item, Report> {
  return useServerList<Item, Report>(`/reports/${name}`, query);
}

export function useFigureRecords(query: FigureQuery): LoadingPages<Posting, FigureRecords> {
  return useServerList<Posting, FigureRecords>('/dashboard/records', query);
}

interface PeriodChoice {
  period: Period | undefined;
  setPeriod(period: Period | undefined): void;
  /** The period, with the branch that the app is filtered by. */
  query: ReportQuery;
}

export function usePeriod(initial: Period | undefined): PeriodChoice {
  const [period, setPeriod] = useState(initial);
  const branchId = useAtomValue(branchFilterAtom);
  return { period, setPeriod, query: { from: period?.from, to: period?.to, branchId } };
}

interface AsOfChoice {
  /** Undefined is today, whichever day that is. */
  asOf: Day | undefined;
  setAsOf(day: Day | undefined): void;
  query: QueryParams;
}

export function useAsOf(initial?: Day): AsOfChoice {
  const [asOf, setAsOf] = useState(initial);
  return { asOf, setAsOf, query: { asOf, branchId: useAtomValue(branchFilterAtom) } };
}
