import { wristbandApi } from '@school-wallet/contract';
import { call, type BodyOf } from './client';

/** Every call takes the student's id first. */
export const wristbandCalls = {
  activate: (id: string, body: BodyOf<typeof wristbandApi.activate>) =>
    call(wristbandApi.activate, { params: { id }, body }),
  suspend: (id: string) => call(wristbandApi.suspend, { params: { id } }),
  resume: (id: string) => call(wristbandApi.resume, { params: { id } }),
  lost: (id: string) => call(wristbandApi.lost, { params: { id } }),
  found: (id: string) => call(wristbandApi.found, { params: { id } }),
  setPin: (id: string, pin: string) => call(wristbandApi.setPin, { params: { id }, body: { pin } }),
  reportMissing: (id: string) => call(wristbandApi.reportMissing, { params: { id } }),
};
