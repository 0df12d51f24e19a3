/**
 * The interface of WebPushModule.kt. React Native's codegen reads the Flow annotations.
 *
 * @flow
 */

import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  getPermissionStatus(): Promise<string>;
  recordPermissionRequest(): void;
  subscribe(
    vapidPublicKey: string,
  ): Promise<{ endpoint: string, p256dh: string, auth: string }>;
  unsubscribe(): Promise<void>;
  cancelNotification(messageId: string): void;
  cancelAllNotifications(): void;
  +onPayload: CodegenTypes.EventEmitter<string>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>('WebPushAndroid'): Spec);
