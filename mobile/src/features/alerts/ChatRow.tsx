import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage, useIsOnline } from '@/api';
import type { ChatChannel } from '@/api/generated/types.gen';
import { Button, ConfirmDialog, ListRow, Text } from '@/components';

import { useCreateChatLinkCode, useUnlinkChat } from './channelQueries';
import { ChatLinkCodeBox } from './ChatLinkCodeBox';

const ROW = { icon: MessageCircle, title: 'Chat messages' };
// The server's lifetime of a code. A timer, unlike `expiresAt`, ignores a wrong device clock.
const CODE_LIFETIME_MINUTES = 10;

export function ChatRow({ chat }: { chat: ChatChannel }) {
  if (!chat.isAvailable) return <ListRow {...ROW} subtitle="Not available on this server" />;
  return chat.isLinked ? <LinkedChatRow chat={chat} /> : <UnlinkedChatRow chat={chat} />;
}

function UnlinkedChatRow({ chat }: { chat: ChatChannel }) {
  const isOnline = useIsOnline();
  const { data: linkCode, mutate: createCode, isPending } = useCreateChatLinkCode();
  const [expiredCode, setExpiredCode] = useState<string>();
  const code = linkCode?.code;

  useEffect(() => {
    if (!code) return;
    const timer = setTimeout(() => setExpiredCode(code), CODE_LIFETIME_MINUTES * 60_000);
    return () => clearTimeout(timer);
  }, [code]);

  if (code && code !== expiredCode) {
    const status = (
      <Text variant="caption" color="warning">
        Waiting for code
      </Text>
    );
    return (
      <View>
        <ListRow {...ROW} value={status} />
        <ChatLinkCodeBox
          code={code}
          hint={`Send this code to ${chat.name ?? 'the Wickline chat'}. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`}
        />
      </View>
    );
  }

  const button = (
    <Button
      variant="link"
      label={code ? 'New code' : 'Link chat'}
      isLoading={isPending}
      disabled={!isOnline}
      onPress={() => createCode()}
    />
  );
  return <ListRow {...ROW} subtitle={code ? 'The code expired' : 'Not linked'} trailing={button} />;
}

function LinkedChatRow({ chat }: { chat: ChatChannel }) {
  const isOnline = useIsOnline();
  const unlink = useUnlinkChat();
  const [isConfirming, setIsConfirming] = useState(false);
  const button = (
    <Button
      variant="link"
      label="Unlink"
      aria-label="Unlink chat"
      disabled={!isOnline}
      onPress={() => {
        unlink.reset();
        setIsConfirming(true);
      }}
    />
  );
  return (
    <View>
      <ListRow
        {...ROW}
        subtitle={chat.name ? `Linked to ${chat.name}` : 'Linked'}
        trailing={button}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Unlink chat?"
        message="Alerts will stop arriving there. You can link it again with a new code."
        confirmLabel="Unlink"
        isDestructive
        isLoading={unlink.isPending}
        error={unlink.error ? getErrorMessage(unlink.error) : undefined}
        onConfirm={() => unlink.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
