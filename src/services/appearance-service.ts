import type { Settings } from '@/domain/settings';

export interface AppearanceService {
  /** Applies `darkMode` to native views: keyboard, pickers and share sheet. */
  applyDarkMode: (darkMode: Settings['darkMode']) => void;
  /** The system's dynamic colour as hex, or `null` where the system has none. */
  getDynamicColor: () => string | null;
}
