import type { Acceleration, MotionSensor } from '@/shared/services/services';

export class FakeMotionSensor implements MotionSensor {
  hasHardware = true;
  readonly listeners = new Set<(acceleration: Acceleration) => void>();

  async isAvailable() {
    return this.hasHardware;
  }

  subscribe(listener: (acceleration: Acceleration) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitSample(magnitudeInG: number) {
    this.listeners.forEach((listener) => listener({ x: 0, y: 0, z: magnitudeInG }));
  }
}
