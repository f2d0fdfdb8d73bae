import {v4} from 'uuid';

/** Ids are made on the device, so that a write can be repeated safely. */
export const newId = (): string => v4();
