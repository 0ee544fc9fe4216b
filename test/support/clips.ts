import { getClipPath } from '@src/core/clips/address';

/** Renders clips ahead, so that a cold server's start-up is not charged to an action's timeout. */
export const prerenderClips = (exerciseIds: string[]) =>
    Promise.all(
        exerciseIds.map((id) =>
            fetch(process.env.TEST_SERVER_URL + getClipPath(id), { method: 'HEAD' }),
        ),
    );
