import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { PushMessage, PushService } from '@/services/types';
import { showToast } from '@/stores/useToastStore';

const TOKEN_KEY = 'dev.pushToken';
/** Set this key in the preview's local storage to act as if notifications were refused. */
const REFUSAL_KEY = 'dev.pushRefused';
const POLL_INTERVAL_MS = 2000;

interface GatewayMessage {
  title: string;
  data: Omit<PushMessage, 'title' | 'isTapped'>;
}

/** Polls the fake push gateway, and shows each message as a toast in place of a system banner. */
export class FakePushService implements PushService {
  readonly platform = 'android';

  constructor(private readonly standInUrl: string) {}

  async register(): Promise<string | null> {
    if (await this.isPermissionRefused()) {
      return null;
    }
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    console.info(`[device] registerPush ${token}`);
    return token;
  }

  /** A no-op: the token stays valid after a sign-out, as it usually does on a device. */
  async unregister(): Promise<void> {
    console.info('[device] unregisterPush');
  }

  async isPermissionRefused(): Promise<boolean> {
    return (await AsyncStorage.getItem(REFUSAL_KEY)) !== null;
  }

  /** The fake token never rotates. */
  onTokenChange(): () => void {
    return () => undefined;
  }

  onReceive(handler: (message: PushMessage) => void): () => void {
    const timer = setInterval(async () => {
      for (const { title, data } of await this.fetchMessages().catch(() => [])) {
        console.info(`[device] receivePush ${title}`);
        if (__DEV__) {
          showToast(title, 'info');
        }
        handler({ ...data, title, isTapped: false });
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  private async fetchMessages(): Promise<GatewayMessage[]> {
    const token = await AsyncStorage.getItem(TOKEN_KEY);
    const response = await fetch(`${this.standInUrl}/push-gateway/devices/${token}/receive`, {
      method: 'POST',
    });
    return response.ok ? response.json() : [];
  }
}
