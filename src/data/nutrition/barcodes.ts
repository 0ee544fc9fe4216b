import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createBarcodeService } from '@src/services/nutrition/barcodes';
import { useService, useServiceContext } from '../context';
import { useProfile } from '../profile';

export const useBarcodeLookup = () => {
    const { language } = useProfile();
    const { lookUpBarcode } = useService(createBarcodeService);
    return useMutation({
        mutationFn: (codes: [string, ...string[]]) => lookUpBarcode(codes, language),
        meta: { showsOwnError: true },
    });
};

export const usePrepareBarcodeDecoder = (): void => {
    const { prepareBarcodeDecoder } = useServiceContext();
    useEffect(() => prepareBarcodeDecoder(), [prepareBarcodeDecoder]);
};
