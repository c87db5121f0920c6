import { useEffect, useEffectEvent } from 'react';

import type { ServerEvent } from './generated/types.gen';

type EventType = ServerEvent['type'];
type EventOfType<Type extends EventType> = Extract<ServerEvent, { type: Type }>;

const listeners = new Set<(event: ServerEvent) => void>();

export function dispatchServerEvent(event: ServerEvent): void {
  listeners.forEach((listener) => listener(event));
}

/** Calls `handler` for each socket message of `type` while the component is mounted. */
export function useServerEvent<Type extends EventType>(
  type: Type,
  handler: (event: EventOfType<Type>) => unknown,
): void {
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    function listener(event: ServerEvent): void {
      if (event.type === type) handleEvent(event as EventOfType<Type>);
    }
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [type]);
}
