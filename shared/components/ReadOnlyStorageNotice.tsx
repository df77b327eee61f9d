import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useConfirmation } from '@/shared/hooks/useConfirmation';
import { useRuntime } from '@/shared/runtime/runtimeContext';
import { useTransientSelector } from '@/shared/store/storeHooks';

import { Notice } from './Notice';

export function ReadOnlyStorageNotice(): ReactNode {
  const { persistence } = useRuntime();
  const requestConfirmation = useConfirmation();
  const isStorageReadOnly = useTransientSelector((state) => state.isStorageReadOnly);

  async function handleStartOver(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Start over?',
      message:
        'Your earlier tasks could not be read. Closing and reopening the app may bring them back. ' +
        'Starting over replaces them for good with what you see now.',
      confirmLabel: 'Start over',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) await persistence.overwriteUnreadableState();
  }

  if (!isStorageReadOnly) return null;
  return (
    <Notice
      icon={TriangleAlert}
      message="Changes are not being saved"
      buttonLabel="Start over"
      onPress={handleStartOver}
    />
  );
}
