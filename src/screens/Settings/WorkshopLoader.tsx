import type { ReactElement } from 'react';
import { QueryScreen } from '../../components/data';
import { useGetMeQuery } from '../../services/api/generated';

interface WorkshopLoaderProps {
  title: string;
  children: ReactElement;
}

/** Refetches the account before it mounts `children`, whose form starts from `useWorkshop()`. */
export function WorkshopLoader({ title, children }: WorkshopLoaderProps): ReactElement {
  const query = useGetMeQuery();
  return (
    <QueryScreen title={title} query={query} requiresFreshData>
      {() => children}
    </QueryScreen>
  );
}
