import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '@src/components/layout/Loaded/Loaded';
import { Page } from '@src/components/layout/Page/Page';
import { Stack } from '@src/components/layout/Stack/Stack';
import { Button } from '@src/components/ui/Button/Button';
import { Notice } from '@src/components/ui/Notice/Notice';
import { Text } from '@src/components/ui/Text/Text';
import { localDateOf } from '@src/core/time/localDate';
import { useAccount, useProOffers } from '@src/data/account';
import { useIsOnline } from '@src/data/device';
import { useFormat } from '@src/i18n/format';
import { OfferList } from './components/OfferList';
import { PlanComparison } from './components/PlanComparison';
import { PurchaseNotice } from './components/PurchaseNotice';
import { SubscribeButton } from './components/SubscribeButton';
import { usePurchase } from './hooks/usePurchase';

export const PaywallScreen = () => {
    const { t } = useTranslation();
    const format = useFormat();
    const isOnline = useIsOnline();
    const { account, isPro, hasLapsed } = useAccount();
    const offersQuery = useProOffers();
    const purchase = usePurchase();
    const [selectedId, setSelectedId] = useState<string>();

    const offers = isPro ? [] : (offersQuery.data ?? []);
    const selectedOffer = offers.find(({ id }) => id === selectedId) ?? offers[0];
    const failure = isOnline ? purchase.failure : ({ status: 'offline' } as const);
    const proUntil = isPro && account?.proUntil;

    return (
        <Page
            title={t('account.paywall.title')}
            notice={selectedOffer && failure && <PurchaseNotice failure={failure} />}
            footer={
                selectedOffer && (
                    <SubscribeButton
                        offer={selectedOffer}
                        isBusy={purchase.isBuying}
                        isDisabled={!isOnline || purchase.isRestoring}
                        onSubscribe={purchase.buyOffer}
                    />
                )
            }
        >
            {!!proUntil && (
                <Notice
                    tone="success"
                    message={t('account.paywall.activeUntil', {
                        date: format.date(localDateOf(proUntil)),
                    })}
                />
            )}
            {hasLapsed && <Notice message={t('account.paywall.lapsed')} />}
            {!isPro && offersQuery.data?.length === 0 && (
                <Notice message={t('account.paywall.unavailable')} />
            )}
            <Text variant="heading" role="heading" align="center">
                {t('account.paywall.heading')}
            </Text>
            <PlanComparison />
            {!isPro && !offersQuery.data && <Pending queries={[offersQuery]} />}
            {selectedOffer && (
                <Stack gap="small">
                    <OfferList
                        offers={offers}
                        selectedId={selectedOffer.id}
                        onSelect={setSelectedId}
                    />
                    <Text variant="caption" color="muted" align="center">
                        {t('account.paywall.terms')}
                    </Text>
                    <Button
                        variant="quiet"
                        label={t('account.paywall.restore')}
                        isBusy={purchase.isRestoring}
                        isDisabled={!isOnline || purchase.isBuying}
                        onPress={purchase.restorePurchase}
                    />
                </Stack>
            )}
        </Page>
    );
};
