import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';
import { Text } from '../content/text';
import { Button } from '../controls/button';
import { Actions } from '../layout/action-bar';
import { Dialog } from './dialog';
import { innerSheetClosed } from './inner-sheet';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmState {
  question: (Question & { answer(confirmed: boolean): void }) | null;
  hosts: string[];
}

const useConfirm = create<ConfirmState>(() => ({ question: null, hosts: [] }));

export function confirm(question: Question): Promise<boolean> {
  useConfirm.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      useConfirm.setState({ question: null });
      resolve(innerSheetClosed().then(() => confirmed));
    }
    useConfirm.setState({ question: { ...question, answer } });
  });
}

/** iOS opens a modal only from the topmost one, so each sheet has a host and the newest host asks. */
export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const id = useId();
  const question = useConfirm((state) => (state.hosts.at(-1) === id ? state.question : null));

  useEffect(() => {
    useConfirm.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useConfirm.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t('actions.cancel'), destructive, answer } = question;
  return (
    <Dialog
      title={title}
      size="narrow"
      onClose={() => answer(false)}
      header={null}
      footer={
        <View className="p-5">
          <Actions>
            <Button variant="neutral" label={cancelLabel} onPress={() => answer(false)} />
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
          </Actions>
        </View>
      }
    >
      {/* The title scrolls too: it can hold a long name, which would push the buttons off screen. */}
      <Text variant="heading" role="heading" className="px-5 pt-5 text-xl">
        {title}
      </Text>
      {message ? <Text className="px-5 pt-2">{message}</Text> : null}
    </Dialog>
  );
}
