import { useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { Button } from '../common/Button';
import { ErrorState } from '../common/ErrorState';
import { Screen } from '../common/Screen';
import { DeleteAllDataSheet } from './DeleteAllDataSheet';

export function StorageFailureScreen() {
  const runtime = useRuntime();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  return (
    <Screen
      footer={
        <Button
          label="Delete my data and start again"
          variant="text"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      }
    >
      <ErrorState
        title="Your data can't be read"
        message="Nothing has been changed or deleted. Free some space or restart your phone, then try again."
        onRetry={() => runtime.retryStorage()}
      />
      {isDeleteSheetOpen && <DeleteAllDataSheet onClose={() => setIsDeleteSheetOpen(false)} />}
    </Screen>
  );
}
