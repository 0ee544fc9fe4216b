import type { ComponentType } from 'react';
import type { DrawerParams, ScreenProps, StackParams } from '../params';

/** Each screen sits behind a function, so its code first runs when it is opened. */
export interface FeatureScreens {
    drawer?: { [Route in keyof DrawerParams]?: () => ComponentType<ScreenProps<Route>> };
    stack?: { [Route in keyof StackParams]?: () => ComponentType<ScreenProps<Route>> };
}
