import { z } from 'zod';
import { byId, id, paged, requiredText, text, TEXT_LIMITS } from '../schemas/fields';

/** Without `school`, a call covers the staff member's own school, and for support every school. */
export const inSchool = z.object({ school: id.optional() });
export const schoolList = inSchool.extend(paged.shape);
export const searchedList = schoolList.extend({ search: text('A search', TEXT_LIMITS.name).optional() });

export const readOne = { method: 'GET', access: 'staff', params: byId } as const;
export const actOnOne = { method: 'POST', access: 'staff', params: byId } as const;

export const name = requiredText('The name', TEXT_LIMITS.name);
export const reason = requiredText('The reason', TEXT_LIMITS.note);
