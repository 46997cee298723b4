import { create } from 'zustand';

export const useDrawerOpen = create<boolean>(() => false);

export function openDrawer(): void {
  useDrawerOpen.setState(true);
}

export function closeDrawer(): void {
  useDrawerOpen.setState(false);
}
