import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { clearCache } from '@/device/files';
import { useJob } from '@/hooks/useJob';

export const ClearCache = (): ReactElement => {
  const { run, progress, error } = useJob();
  const [cleared, setCleared] = useState(false);
  const clear = async (): Promise<void> => {
    setCleared(false);
    await clearCache();
    setCleared(true);
  };
  return (
    <>
      <Button
        label="Clear cache"
        icon="trash-outline"
        disabled={progress !== null}
        style={styles.button}
        onPress={() => void run(clear)}
      />
      {cleared && <Notice kind="done" message="Cache cleared" />}
      {error !== null && <Notice kind="error" message={error} />}
    </>
  );
};

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
