import type { CameraView } from 'expo-camera';

/** The server verifies `proof` with the ad network before it grants a credit. */
type AdResult = { status: 'granted'; proof: string } | { status: 'failed' };

export interface AdGate {
    /** Plays a rewarded ad. `ticketId` is the server's single-use id for its reward. */
    showRewarded: (ticketId: string) => Promise<AdResult>;
}

/** Both functions resolve to a compressed base64 JPEG without metadata, and leave no file behind. */
export interface MealPhotos {
    capturePhoto: (camera: CameraView) => Promise<string>;
    /** `null` when the user cancels. */
    pickPhoto: () => Promise<string | null>;
}

export interface AiPorts {
    /** `null` in a build without an ad network. */
    adGate: AdGate | null;
    mealPhotos: MealPhotos;
}
