import { defineStrings } from '../defineStrings';

export const routines = defineStrings({});
