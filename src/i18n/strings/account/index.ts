import { defineStrings } from '../../defineStrings';
import { failure } from './failure';
import { paywall } from './paywall';
import { deletion, settings } from './settings';
import { signIn, switching } from './signIn';
import { restore, sync } from './sync';

export const account = defineStrings({
    deletion,
    failure,
    paywall,
    restore,
    settings,
    signIn,
    switching,
    sync,
});
