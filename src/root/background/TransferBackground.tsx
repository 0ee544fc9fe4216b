import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useService, useServiceContext } from '@src/data/context';
import { useProfile } from '@src/data/profile';
import { useNavigator } from '@src/navigation/params';
import { removeStrayVideos } from '@src/services/transfer/packedVideos';
import { createArrivalStore } from '@src/state/arrival';

/** Tidies up after the last launch, and leads files from other apps to the Import screen. */
export const TransferBackground = () => {
    const context = useServiceContext();
    const navigator = useNavigator();
    const arrival = useService(createArrivalStore);
    const isDue = useStore(arrival, (state) => state.isDue);
    const { disclaimerAccepted } = useProfile();

    useEffect(() => {
        const { files } = context;
        removeStrayVideos(context).catch(noop);
        // In this order, or the sweep would take the file that launched the app.
        const listening = files
            .sweep()
            .catch(noop)
            .then(() => files.onReceive(arrival.getState().arrive));
        return () => void listening.then((stop) => stop());
    }, [context, arrival]);

    useEffect(() => {
        if (!isDue || !disclaimerAccepted) return;
        arrival.setState({ isDue: false });
        navigator.navigate('Import', undefined, { pop: true });
    }, [isDue, disclaimerAccepted, arrival, navigator]);

    return null;
};
