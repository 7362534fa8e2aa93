import type { Notification } from '@school-wallet/contract';

export type PushHandler = (event: Notification) => void;
type Unsubscribe = () => void;

/** One account's notifications, as they happen. */
export interface PushService {
  /** This phone's token, or null while permission is refused. It never prompts. */
  register(): Promise<string | null>;
  /** Something new has happened. Events arrive with or without permission. */
  onMessage(handler: PushHandler): Unsubscribe;
  /** The user tapped a notification in the phone's tray. */
  onOpen(handler: PushHandler): Unsubscribe;
}
