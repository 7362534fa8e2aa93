import { notificationPermission } from '@/device/notification-permission';
import { saved } from './saved/saved';

/** Setup's last step. Permission belongs to the install, so what is known of the question outlives every session. */
export const notificationQuestion = {
  /** A first login always asks. */
  raise: () => saved.notificationQuestion.write('due'),

  async isDue(): Promise<boolean> {
    const state = await saved.notificationQuestion.read();
    if (state) return state === 'due';
    return !(await notificationPermission.isGranted()) && notificationPermission.canAsk();
  },

  async answer(allow: boolean): Promise<void> {
    if (allow) await notificationPermission.request();
    await saved.notificationQuestion.write('answered');
  },
};
