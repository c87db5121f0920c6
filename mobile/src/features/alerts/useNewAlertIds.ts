import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsForeground, useIsOnline } from '@/api';
import type { Alert } from '@/api/generated/types.gen';

import { useMarkAlertsRead } from './queries';

/**
 * Marks `alerts` as read while the user can see them. Returns the ids of those that were unread
 * during this visit, so that they stay highlighted until the user leaves the screen.
 */
export function useNewAlertIds(alerts: readonly Alert[]): readonly string[] {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkAlertsRead();
  const [newIds, setNewIds] = useState<readonly string[]>([]);

  const unreadIds = alerts.filter(({ isRead }) => !isRead).map(({ id }) => id);
  const unseenIds = unreadIds.filter((id) => !newIds.includes(id));
  if (isFocused && unseenIds.length > 0) setNewIds([...newIds, ...unseenIds]);
  if (!isFocused && newIds.length > 0) setNewIds([]);

  const newestUnreadId = isFocused && isForeground && isOnline ? unreadIds[0] : undefined;
  useEffect(() => {
    if (newestUnreadId) markRead(newestUnreadId);
  }, [newestUnreadId, markRead]);

  return newIds;
}
