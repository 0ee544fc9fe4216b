import { useEffect } from 'react';
import { useArrival } from '@src/data/transfer/receiving';
import { ImportStart } from './components/ImportStart';
import { OpenedFile } from './components/OpenedFile';

export const ImportScreen = () => {
    const { source, serial, dismiss } = useArrival();
    useEffect(() => dismiss, [dismiss]);

    if (source) return <OpenedFile key={serial} source={source} />;
    return <ImportStart problem={source === null ? 'failed' : null} />;
};
