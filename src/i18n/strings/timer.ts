import { defineStrings } from '../defineStrings';

export const timer = defineStrings({});
