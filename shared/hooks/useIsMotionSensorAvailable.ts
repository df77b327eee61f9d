import { useEffect, useState } from 'react';

import { useServices } from '@/shared/runtime/runtimeContext';

/** Returns null until the device has answered. */
export function useIsMotionSensorAvailable(): boolean | null {
  const { motionSensor } = useServices();
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  useEffect(() => {
    void motionSensor.isAvailable().then(setIsAvailable);
  }, [motionSensor]);
  return isAvailable;
}
