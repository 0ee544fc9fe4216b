import { defineStrings } from '../defineStrings';

export const exercises = defineStrings({});
