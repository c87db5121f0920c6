import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ServerFeatures } from '@/api/generated/types.gen';
import { zServerFeatures } from '@/api/generated/zod.gen';
import { requestData } from '@/api/requests';

/** Returns which optional services the operator has configured. Needs no session. */
export function useServerFeatures(): UseQueryResult<ServerFeatures> {
  return useQuery({
    queryKey: ['serverFeatures'],
    queryFn: ({ signal }) => requestData(zServerFeatures, { url: '/features', signal }),
  });
}
