import Toast from 'react-native-toast-message';
import { create } from 'zustand';

export interface Banner {
  /** A banner replaces an earlier one with the same id. */
  id: string;
  type: 'success' | 'error' | 'info' | 'news';
  title: string;
  body?: string;
  onPress?: () => void;
}

/** What is on show, oldest first. The library has one toast at a time, so that toast draws them all. */
export const useBanners = create<Banner[]>(() => []);

const allBut = (id: string) => useBanners.getState().filter((banner) => banner.id !== id);

export const dismissBanner = (id: string) => useBanners.setState(allBut(id), true);
export const clearBanners = () => useBanners.setState([], true);

export function showBanner(banner: Banner): void {
  useBanners.setState([...allBut(banner.id), banner], true);
  Toast.show({ type: 'banners', visibilityTime: useBanners.getState().length > 1 ? 8000 : 5000 });
}

/** A short message that fades by itself. What the user must act on belongs in a Notice instead. */
export function toast(title: string, type: 'success' | 'error' = 'success'): void {
  showBanner({ id: 'last action', type, title });
}
