import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/ui/banner';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { requestConfirmation } from '@/hooks/feedback/confirmation-store';
import { showSnackbar } from '@/hooks/feedback/snackbar-store';
import { useWorkspace } from '@/hooks/use-workspace';
import { describeError } from '@/lib/errors/describe-error';
import { MAX_NOTE_LENGTH } from '@/lib/forms/fields';
import type { Channel } from '@/lib/messaging/channels';
import type { MessageContext } from '@/lib/messaging/queries';
import { sendHandMessage } from '@/lib/messaging/send-hand-message';

import { ChannelButtons } from './channel-buttons';
import { TemplateChips } from './template-chips';

interface HandMessageSheetProps extends MessageContext {
  initialText?: string;
  /** Also called after the chosen app has opened. */
  onDismiss: () => void;
}

export function HandMessageSheet({
  initialText = '',
  onDismiss,
  ...context
}: HandMessageSheetProps): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [draft, setDraft] = useState({ text: initialText, isEdited: false });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const text = draft.text.trim();
  const sending = useMutation({
    mutationFn: (channel: Channel) => sendHandMessage(workspace, { ...context, channel, text }),
    onSuccess(isOpened, channel) {
      if (channel === 'viber') showSnackbar({ text: t('messaging.copiedForViber') });
      if (isOpened) onDismiss();
    },
  });

  function openChannel(channel: Channel): void {
    setIsSubmitted(true);
    if (text) sending.mutate(channel);
  }

  async function confirmDismissal(): Promise<void> {
    const hasEdits = draft.isEdited && text !== '';
    const confirmation = {
      title: t('messaging.discard.title'),
      message: t('messaging.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    };
    if (!hasEdits || (await requestConfirmation(confirmation))) onDismiss();
  }

  return (
    <Sheet title={t('messaging.title', { name: context.client.name })} onDismiss={confirmDismissal}>
      <TemplateChips
        context={context}
        currentText={draft.text}
        onSelect={(templateText) => setDraft({ text: templateText, isEdited: false })}
      />
      <TextField
        multiline
        label={t('messaging.message')}
        placeholder={t('messaging.textPlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        value={draft.text}
        onChangeText={(typedText) => setDraft({ text: typedText, isEdited: true })}
        hint={text.includes('{link}') ? t('reminders.template.linkPending') : undefined}
        error={isSubmitted && !text ? t('messaging.textRequired') : undefined}
      />
      {sending.error && <InlineNotice title={describeError(sending.error)} />}
      <Section title={t('messaging.openIn')}>
        <ChannelButtons
          client={context.client}
          disabled={sending.isPending}
          onSelect={openChannel}
        />
      </Section>
    </Sheet>
  );
}
