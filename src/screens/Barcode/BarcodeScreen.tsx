import { useTranslation } from 'react-i18next';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { getDefaultPortion } from '@src/core/nutrition/foodLibrary';
import { useBarcodeLookup } from '@src/data/nutrition/barcodes';
import { useUserFoods } from '@src/data/nutrition/foods';
import { useNavigator, type ScreenProps } from '@src/navigation/params';
import { LookupFailure } from './components/LookupFailure';
import { ProductPage } from './components/ProductPage';
import { ScannerPage } from './components/ScannerPage';

export const BarcodeScreen = ({ route: { params: slot } }: ScreenProps<'Barcode'>) => {
    const { t } = useTranslation();
    const navigator = useNavigator();
    const lookup = useBarcodeLookup();
    const ownFoods = useUserFoods().data?.ownFoods;

    const lookUpCodes = (codes: [string, ...string[]]) =>
        lookup.mutate(codes, {
            onSuccess: (result) => {
                if (result.kind === 'notFound' || result.kind === 'incomplete') {
                    navigator.replace('FoodForm', {
                        slot,
                        draft: result.draft,
                        reason: result.kind,
                    });
                }
            },
        });

    if (lookup.isIdle) return <ScannerPage onBarcode={lookUpCodes} />;

    const result = lookup.data;
    if (result?.kind === 'found') {
        // The stored record includes corrections made since the lookup.
        const food = ownFoods?.find(({ id }) => id === result.food.id) ?? result.food;
        // A correction changes the key, which resets the page's portion.
        const pageKey = JSON.stringify(getDefaultPortion(food));
        return <ProductPage key={pageKey} food={food} slot={slot} onScanAgain={lookup.reset} />;
    }

    const hasFailed = lookup.isError || result?.kind === 'unavailable';
    return (
        <Page title={t('nutrition.barcode.title')}>
            {hasFailed ? (
                <LookupFailure
                    onRetry={() => lookUpCodes(lookup.variables)}
                    onEnterManually={() =>
                        navigator.replace('FoodForm', {
                            slot,
                            draft: { barcode: lookup.variables[0] },
                        })
                    }
                    onScanAgain={lookup.reset}
                />
            ) : (
                <Pending />
            )}
        </Page>
    );
};
