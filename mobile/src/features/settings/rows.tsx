import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useIsOnline } from '@/api';
import { ConfirmDialog, ListRow, OptionSheet, Sheet, Text } from '@/components';
import { DisclaimerPoints } from '@/features/auth/DisclaimerPoints';
import { useRestoreAction } from '@/features/paywall/useRestoreAction';
import { formatDate } from '@/formatting';
import type { Billing } from '@/services/billing';
import { endSession, useAccount } from '@/session';
import { setAppearance, useAppearanceStore } from '@/theme';

const APPEARANCE_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System', description: "Follows your device's setting" },
] as const;

export function AppearanceRow() {
  const [isOpen, setIsOpen] = useState(false);
  const appearance = useAppearanceStore((state) => state.appearance);
  return (
    <>
      <ListRow
        icon={SunMoon}
        title="Appearance"
        value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onSelect={setAppearance}
      />
    </>
  );
}

export function RestoreRow({ billing }: { billing: Billing }) {
  const isOnline = useIsOnline();
  const { restore, isRestoring } = useRestoreAction(billing);
  return (
    <ListRow
      icon={RotateCcw}
      title="Restore purchases"
      isLoading={isRestoring}
      disabled={!isOnline}
      onPress={restore}
    />
  );
}

export function DisclaimerRow() {
  const [isOpen, setIsOpen] = useState(false);
  const acceptedAt = useAccount().data?.disclaimerAcceptedAt;
  return (
    <>
      <ListRow icon={Info} title="Disclaimer" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Disclaimer">
        <DisclaimerPoints />
        {acceptedAt && (
          <Text variant="caption" color="textTertiary">
            You accepted this on {formatDate(acceptedAt)}.
          </Text>
        )}
      </Sheet>
    </>
  );
}

function describeSignOut(isOnline: boolean): string {
  // iOS unregisters from push on the device, whereas Android needs the network to do so.
  return Platform.OS === 'android' && !isOnline
    ? "Your live strategies keep running. Because you're offline, their alerts can still reach this phone until you next open Wickline with a connection."
    : 'Your live strategies keep running, but this device stops receiving their alerts.';
}

export function SignOutRow() {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        title="Sign out"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Sign out?"
        message={describeSignOut(isOnline)}
        confirmLabel="Sign out"
        onConfirm={() => endSession('signedOut')}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
