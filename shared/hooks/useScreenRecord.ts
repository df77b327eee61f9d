import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useCloseScreen } from './useCloseScreen';

/**
 * Closes the calling screen once the `record` that it shows no longer exists. Returns the last
 * value of `record`, so that the screen keeps its content during the closing animation.
 */
export function useScreenRecord<Item>(record: Item | undefined): Item | undefined {
  const [lastRecord, setLastRecord] = useState(record);
  if (record !== undefined && record !== lastRecord) setLastRecord(record);

  const closeScreen = useCloseScreen();
  const shouldClose = useIsFocused() && record === undefined;
  useEffect(() => {
    if (shouldClose) closeScreen();
  }, [shouldClose, closeScreen]);

  return record ?? lastRecord;
}
