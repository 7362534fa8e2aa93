import type { ComponentType } from 'react';
import { PolicyPage } from '../school/PolicyPage';

interface StaffPage {
  path: string;
  /** Its name in the menu, if it is listed there. */
  menu?: string;
  component: ComponentType;
}

export const PAGES: [StaffPage, ...StaffPage[]] = [
  { path: '/policy', menu: 'Policy', component: PolicyPage },
];
