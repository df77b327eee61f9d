import type { AppLifecycle, AppStatus } from '@/shared/services/services';

export class FakeAppLifecycle implements AppLifecycle {
  private status: AppStatus = 'active';
  private readonly listeners = new Set<() => void>();

  getStatus = () => this.status;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setStatus(status: AppStatus) {
    this.status = status;
    [...this.listeners].forEach((listener) => listener());
  }
}
