import { selectIsSupervisor } from '@/features/auth/authSlice';
import { useGetWorkstationsQuery } from '@/features/workstations/workstationsApi';
import { useAppSelector } from '@/store/hooks';

import { useLiveWorkstations } from './workstations/useLiveWorkstations';

/** Tells whether the user is a supervisor with no workstation, and watches for the first one. */
export function useIsAccountEmpty(): boolean {
  const isSupervisor = useAppSelector(selectIsSupervisor);
  const { data } = useGetWorkstationsQuery(undefined, { skip: !isSupervisor });
  const isEmpty = isSupervisor && data?.every((workstation) => workstation.isArchived) === true;
  useLiveWorkstations({ skip: !isEmpty });
  return isEmpty;
}
