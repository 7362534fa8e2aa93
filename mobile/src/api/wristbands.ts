import { wristbandApi } from '@school-wallet/contract';
import { call, type BodyOf } from './client';

const ACTIONS = {
  suspend: wristbandApi.suspend,
  resume: wristbandApi.resume,
  lost: wristbandApi.lost,
  found: wristbandApi.found,
};
export type BandAction = keyof typeof ACTIONS;

/** Every call takes the student's id first. */
export const wristbandCalls = {
  activate: (id: string, body: BodyOf<typeof wristbandApi.activate>) =>
    call(wristbandApi.activate, { params: { id }, body }),
  /** `serial` is the band that the guardian was shown. */
  act: (id: string, action: BandAction, serial: string) =>
    call(ACTIONS[action], { params: { id }, body: { serial } }),
  setPin: (id: string, body: BodyOf<typeof wristbandApi.setPin>) =>
    call(wristbandApi.setPin, { params: { id }, body }),
  reportMissing: (id: string) => call(wristbandApi.reportMissing, { params: { id } }),
};
